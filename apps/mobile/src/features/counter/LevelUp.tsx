import { counted, type Level, levelAt, wordsFor } from '@nocontact/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Overlay } from '@/components/Overlay';
import { Ring } from '@/components/ring/Ring';
import { Screen } from '@/components/Screen';
import { announce } from '@/services/access';
import { haptics } from '@/services/haptics';
import { lookOf, motion, space, tonesOf, useColors } from '@/theme';

interface LevelUpProps {
  level: Level;
  onShare(): void;
  onContinue(): void;
}

const CLOSING_MS = 1000;

/** The last level's ring closes, then turns into the new one. */
export function LevelUp({ level, onShare, onContinue }: LevelUpProps): ReactElement {
  const still = useReducedMotion();
  const [turned, setTurned] = useState(still);
  const { width, height } = useWindowDimensions();
  const { hue } = lookOf(level);
  const { solid } = tonesOf(hue, useColors());

  useEffect(() => {
    announce(`New level: ${level.name}`);
    const timer = setTimeout(
      () => {
        setTurned(true);
        haptics.success();
      },
      still ? 0 : CLOSING_MS,
    );
    return () => clearTimeout(timer);
  }, [level, still]);

  const swell = useAnimatedStyle(() => {
    const to = (scale: number) => withTiming(scale, { duration: motion.slow });
    return { transform: [{ scale: turned ? withSequence(to(1.08), to(1)) : 0.9 }] };
  });

  const footer = (
    <>
      <Button label="Continue" onPress={onContinue} />
      <Button label="Share this" kind="soft" icon="share-outline" onPress={onShare} />
    </>
  );

  return (
    <Overlay label={`New level: ${level.name}`} onDismiss={onContinue}>
      <Screen hue={hue} footer={footer} overlay reading>
        <View style={styles.stage}>
          <Animated.View style={!still && swell}>
            <Ring
              level={turned ? level : levelAt(level.days - 1)}
              from={still ? 1 : 0.6}
              fill={1}
              size={Math.min(300, width - 64, height * 0.38)}
              live
            />
          </Animated.View>
          <AppText variant="label" color={solid} centered style={styles.eyebrow}>
            New level · {counted(level.days, 'day')}
          </AppText>
          <AppText heading={1} variant="hero" centered>
            {level.name}
          </AppText>
          <AppText tone="muted" centered style={styles.greeting}>
            {wordsFor(level).greeting}
          </AppText>
        </View>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  eyebrow: { marginTop: space.section },
  greeting: { marginTop: space.sm, paddingHorizontal: space.lg },
});
