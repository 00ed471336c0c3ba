/** No notification was tapped. jest-expo's own stand-in answers with a promise, which the real module never does. */
export const addNotificationResponseReceivedListener = (): { remove: () => void } => ({ remove() {} });
export const getLastNotificationResponse = (): null => null;
