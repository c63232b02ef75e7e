import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { paths } from '@/components/navigation';
import { Tap } from '@/components/Tap';
import { useTextScale } from '@/services/textScale';
import { LARGE_TEXT, radius, size, space, useColors } from '@/theme';

interface ActionBarProps {
  journeyId: string;
}

const ACTIONS: { label: string; icon: IconName; path(id: string): Href }[] = [
  { label: 'Journal', icon: 'book-outline', path: paths.journal },
  { label: "Today's photo", icon: 'camera-outline', path: paths.photos },
  { label: 'Share', icon: 'share-outline', path: paths.share },
];

const WIDTH_FOR_LABELS = 360;

export function ActionBar({ journeyId }: ActionBarProps): ReactElement {
  const { card, line, muted } = useColors();
  const textScale = useTextScale();
  const labelled = useWindowDimensions().width >= WIDTH_FOR_LABELS * textScale;
  return (
    <View style={[styles.bar, { backgroundColor: card, borderColor: line }]}>
      <Button
        label="I feel the urge"
        onPress={() => router.push(paths.urge(journeyId))}
        style={[styles.urge, textScale > LARGE_TEXT && styles.narrowEdges]}
      />
      {ACTIONS.map(({ label, icon, path }) => (
        <Tap
          key={label}
          label={label}
          onPress={() => router.push(path(journeyId))}
          style={styles.action}
        >
          <Icon name={icon} size={labelled ? 22 : 24} color={muted} />
          {labelled && (
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
          )}
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: radius.bar,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: '0 8px 28px rgba(8, 40, 50, 0.16)',
  },
  urge: {
    flex: 1,
    minHeight: 54,
    borderRadius: 22,
    marginRight: space.xs,
    paddingHorizontal: space.sm,
  },
  narrowEdges: { paddingHorizontal: space.xs },
  action: { alignItems: 'center', paddingHorizontal: 6 },
});
