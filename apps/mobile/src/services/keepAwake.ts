import { useKeepAwake } from 'expo-keep-awake';

export function useScreenAwake(): void {
  // Releasing rejects when a browser never gave the lock, or Android's activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
