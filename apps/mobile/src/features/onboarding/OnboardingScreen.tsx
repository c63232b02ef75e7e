import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { paths } from '@/components/navigation';
import { Ring } from '@/components/ring/Ring';
import { Screen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { updateSettings, useSettings } from '@/store/settings';
import { saved } from '@/store/toast';
import { lookOf, radius, space, tonesOf, useColors } from '@/theme';
import { PANELS } from './panels';

const LAST = PANELS.length - 1;

export function OnboardingScreen(): ReactElement {
  const [seenBefore] = useState(useSettings().onboardingDone);
  const [index, setIndex] = useState(0);
  const { height } = useWindowDimensions();
  const { level, fill, title, body } = PANELS[index] ?? PANELS[0];
  const { hue } = lookOf(level);
  const { solid, half } = tonesOf(hue, useColors());

  const step = (by: number) => setIndex((at) => Math.min(Math.max(at + by, 0), LAST));
  const swipe = (direction: number, by: number) =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => step(by));

  const [start] = useAction(async () => {
    await saved(updateSettings({ onboardingDone: true }));
    router.replace(paths.journeys);
    router.push(paths.newJourney);
  });

  if (seenBefore) return <Redirect href={paths.journeys} />;

  const footer = (
    <>
      <View role="img" aria-label={`Step ${index + 1} of ${PANELS.length}`} style={styles.dots}>
        {PANELS.map((panel, at) => (
          <View
            key={panel.title}
            style={[
              styles.dot,
              { backgroundColor: at === index ? solid : half },
              at === index && styles.wide,
            ]}
          />
        ))}
      </View>
      <Button
        label={index === LAST ? 'Start a journey' : 'Next'}
        onPress={index === LAST ? start : () => step(1)}
        style={styles.pill}
      />
    </>
  );

  return (
    <Screen hue={hue} footer={footer} reading>
      <GestureDetector
        touchAction="pan-y"
        gesture={Gesture.Race(swipe(Directions.LEFT, 1), swipe(Directions.RIGHT, -1))}
      >
        <View collapsable={false} aria-live="polite" style={styles.panel}>
          <Ring level={level} fill={fill} size={Math.min(270, height * 0.34)} live />
          <AppText heading={1} variant="hero" centered style={styles.title}>
            {title}
          </AppText>
          <AppText tone="muted" centered style={styles.body}>
            {body}
          </AppText>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  title: { marginTop: space.lg },
  body: { minHeight: 96, paddingHorizontal: space.md },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, marginBottom: space.md },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  wide: { width: 26 },
  pill: { borderRadius: radius.pill },
});
