import { levelAt, ringFill, wholeDays, withCommas } from '@nocontact/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import type { JourneyProps } from '@/components/JourneyScreen';
import { paths } from '@/components/navigation';
import { Ring } from '@/components/ring/Ring';
import { Tap } from '@/components/Tap';
import { useTextScale } from '@/services/textScale';
import { useElapsed } from '@/services/useClock';
import { accentHue, LARGE_TEXT, radius, space, tonesOf, useColors } from '@/theme';
import { useLevelMark } from '../counter';
import { RELATION_NAMES } from './relations';

const MINUTE_MS = 60_000;
// Below this width only a short label fits between the ring and the count.
const ROOMY_WIDTH = 375;
const SHORT_LABEL = 8;

export function JourneyCard({ journey }: JourneyProps): ReactElement {
  const ms = useElapsed(journey.startAt, MINUTE_MS);
  const days = wholeDays(ms);
  const level = levelAt(days);
  useLevelMark(journey, days);
  return (
    <Frame
      journey={journey}
      status={level.name}
      picture={<Ring level={level} fill={ringFill(ms)} size={72} />}
    >
      <View style={styles.count}>
        <AppText variant="screen">{withCommas(days)}</AppText>
        <AppText variant="caption" tone="muted">
          {days === 1 ? 'day' : 'days'}
        </AppText>
      </View>
    </Frame>
  );
}

export function ArchivedCard({ journey }: JourneyProps): ReactElement {
  const { muted, sunken } = useColors();
  const picture = <IconTile name="archive-outline" size={48} color={muted} fill={sunken} />;
  return <Frame journey={journey} status="Archived" picture={picture} />;
}

interface FrameProps extends JourneyProps {
  status: string;
  picture: ReactNode;
  children?: ReactNode;
}

function Frame({ journey, status, picture, children }: FrameProps) {
  const colors = useColors();
  const tight = useWindowDimensions().width < ROOMY_WIDTH && journey.label.length > SHORT_LABEL;
  const stacked = useTextScale() > LARGE_TEXT || tight;
  const words = (
    <View style={stacked ? styles.ownLine : styles.words}>
      <AppText variant="card">{journey.label}</AppText>
      <AppText variant="note" tone="muted">
        {status} · {RELATION_NAMES[journey.relationType]}
      </AppText>
    </View>
  );
  return (
    <Tap onPress={() => router.push(paths.home(journey.id))}>
      <Card style={[styles.card, stacked && styles.stacked]}>
        {!journey.archived && (
          <LinearGradient
            colors={[colors.card, tonesOf(accentHue(journey.color), colors).soft]}
            start={{ x: 0.35, y: 0.5 }}
            end={{ x: 1, y: 0.5 }}
            style={styles.tint}
          />
        )}
        {stacked && words}
        {picture}
        {!stacked && words}
        {children}
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  stacked: { flexWrap: 'wrap', justifyContent: 'space-between' },
  tint: { ...StyleSheet.absoluteFill, borderRadius: radius.card },
  words: { flex: 1 },
  ownLine: { width: '100%' },
  count: { alignItems: 'flex-end', paddingRight: space.xs },
});
