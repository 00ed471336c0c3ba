export const setNotificationChannelAsync = async (): Promise<null> => null;
