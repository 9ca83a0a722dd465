export const canUnlock = async () => false;
export const confirmOwner = async () => false;
