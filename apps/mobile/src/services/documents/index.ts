import type { z } from 'zod';
import { keyValues } from './keyValues';

/** Small JSON values that outlive the app: saved events, unsaved drafts, preferences. */
export interface Documents {
  /** Undefined when there is none, or it no longer fits the schema. */
  read<Value>(name: string, schema: z.ZodType<Value>): Value | undefined;
  /** False when storage is full. */
  write(name: string, value: unknown): boolean;
  remove(name: string): void;
  clear(): void;
}

export function documentsOf(ownerId: string): Documents {
  const prefix = `${ownerId}/`;
  return {
    read(name, schema) {
      const text = keyValues.get(prefix + name);
      return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
    },
    write(name, value) {
      try {
        keyValues.set(prefix + name, JSON.stringify(value));
        return true;
      } catch {
        return false;
      }
    },
    remove: (name) => keyValues.remove(prefix + name),
    clear() {
      for (const key of keyValues.keys()) if (key.startsWith(prefix)) keyValues.remove(key);
    },
  };
}

/** What belongs to the phone rather than to an account. */
export const deviceDocuments = documentsOf('device');
