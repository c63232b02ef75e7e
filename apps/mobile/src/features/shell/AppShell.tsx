import { Stack, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { paths } from '@/components/navigation';
import { ToastHost } from '@/components/ToastHost';
import { useFontsReady } from '@/services/fonts';
import { hideSplash, holdSplash } from '@/services/lifecycle';
import { followOtherTabs, openStore } from '@/store/launch';
import { useColors } from '@/theme';
import { reopenJourney } from '../journeys';

void holdSplash();

export function AppShell(): ReactElement | null {
  const { canvas } = useColors();
  const [firstPath] = useState(usePathname());
  const [storeOpen, setStoreOpen] = useState(false);
  const ready = useFontsReady() && storeOpen;

  useEffect(() => {
    void openStore().then((lastJourneyId) => {
      reopenJourney(firstPath === paths.journeys ? lastJourneyId : undefined);
      setStoreOpen(true);
    });
    return followOtherTabs();
  }, [firstPath]);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: canvas } }} />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
