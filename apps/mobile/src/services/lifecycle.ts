import { AppState } from 'react-native';

export { hide as hideSplash, preventAutoHideAsync as holdSplash } from 'expo-splash-screen';

/** The last moment at which code is sure to run: a hidden app can be killed without notice. */
export function onLeavingForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
}
