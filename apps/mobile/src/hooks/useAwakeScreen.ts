import { useKeepAwake } from 'expo-keep-awake';

export function useAwakeScreen(): void {
  // Letting go rejects if the lock was never granted, or Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
