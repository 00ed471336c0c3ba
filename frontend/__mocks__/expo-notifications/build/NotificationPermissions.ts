/** Allowed, unless a test brings a channel or a system of its own. */
export const getPermissionsAsync = async (): Promise<object> => ({ status: 'granted', canAskAgain: true });
