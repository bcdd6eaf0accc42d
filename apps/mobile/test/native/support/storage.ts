const values = new Map<string, string>();
const secrets = new Map<string, string>();

export const keyValueStore = {
  getItemSync: (key: string) => values.get(key) ?? null,
  setItemSync: (key: string, value: string) => void values.set(key, value),
  removeItemSync: (key: string) => values.delete(key),
  getAllKeysSync: () => [...values.keys()],
};

export const secureStore = {
  getItemAsync: async (key: string) => secrets.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
  deleteItemAsync: async (key: string) => void secrets.delete(key),
};

export function wipeStorage(): void {
  values.clear();
  secrets.clear();
}
