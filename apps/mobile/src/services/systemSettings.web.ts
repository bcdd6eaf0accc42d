export const systemSettings = null;
