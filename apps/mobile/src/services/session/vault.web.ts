const KEY = 'credentials';

export const vault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (secret: string): Promise<void> => localStorage.setItem(KEY, secret),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
