export const getAllScheduledNotificationsAsync = async (): Promise<never[]> => [];
