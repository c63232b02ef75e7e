import { openSettings } from 'expo-linking';

export const openSystemSettings: (() => void) | undefined = () => {
  openSettings().catch(() => {});
};
