import {
  CARD_PALETTES,
  type CardDesign,
  levelAt,
  LIMITS,
  overLimit,
  type Settings,
} from '@nocontact/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { optionsOf, Segmented, Swatches } from '@/components/Choices';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { Row, RowGroup } from '@/components/Rows';
import { useDaysSince, useToday } from '@/services/useClock';
import { updateSettings, useSettings } from '@/store/settings';
import { saved } from '@/store/toast';
import { type HabitState, useHabitState } from '@/store/useLedger';
import { accentHue, space } from '@/theme';
import { useHeatWeeks } from '../habits';
import { type CaptionChoice, captionOf, CaptionPicker } from './CaptionPicker';
import type { CardContent } from './card/content';
import { paintOf, PALETTE_NAMES } from './card/palettes';
import type { CardStatus } from './card/ShareCard';
import { CardPreview } from './CardPreview';
import { ExportButtons } from './ExportButtons';
import { useCardExport } from './useCardExport';

const SIZES = optionsOf({ square: 'Square', story: 'Story' });
const DESIGNS = optionsOf<CardDesign>({ ring: 'Ring', path: 'Path', streak: 'Streak' });

export function ShareScreen({ journey }: JourneyProps): ReactElement {
  const habits = useHabitState(journey.id, useToday());
  if (!habits) return <JourneyScreen journey={journey} title="Share" />;
  return <Composer journey={journey} habits={habits} />;
}

function useCardStyle(): [Settings['card'], (change: Partial<Settings['card']>) => void] {
  const { card } = useSettings();
  const asMedal = useLocalSearchParams().design === 'ring';
  const [style, setStyle] = useState(asMedal ? { ...card, design: 'ring' as const } : card);
  return [
    style,
    (change) => {
      setStyle({ ...style, ...change });
      void saved(updateSettings({ card: { ...style, ...change } }));
    },
  ];
}

function Composer({ journey, habits }: JourneyProps & { habits: HabitState }) {
  const days = useDaysSince(journey.startAt);
  const level = levelAt(days);
  const accent = accentHue(journey.color);
  const streak = habits.streaks?.all.run ?? 0;
  const { weeks, loaded } = useHeatWeeks(habits);

  const [{ size, palette, design: chosenDesign }, restyle] = useCardStyle();
  const [showLabel, setShowLabel] = useState(false);
  const [captionChoice, setCaptionChoice] = useState<CaptionChoice>({ pick: 0, own: '' });
  const [status, setStatus] = useState<CardStatus>('drawing');
  const exporter = useCardExport(loaded ? status : 'drawing', size, days);

  const designs = DESIGNS.filter(({ value }) => value !== 'streak' || streak > 0);
  const design = designs.some(({ value }) => value === chosenDesign) ? chosenDesign : 'ring';
  const caption = captionOf(captionChoice, level);
  const tooLong = overLimit(caption, LIMITS.cardCaption) !== undefined;
  const content: CardContent = {
    size,
    design,
    paint: paintOf(palette, level, accent),
    days,
    caption: tooLong ? undefined : caption,
    label: showLabel ? journey.label : undefined,
    streak,
    weeks,
  };

  const palettes = CARD_PALETTES.map((value) => {
    const { top, bottom } = paintOf(value, level, accent).ground;
    return { value, label: PALETTE_NAMES[value], colors: [top, bottom] as const };
  });

  return (
    <JourneyScreen
      journey={journey}
      title="Share"
      footer={<ExportButtons exporter={exporter} disabled={tooLong} />}
    >
      <CardPreview ref={exporter.card} content={content} onStatus={setStatus} />
      <View style={styles.options}>
        <Segmented
          label="Size"
          options={SIZES}
          value={size}
          onChange={(size) => restyle({ size })}
        />
        <Segmented
          label="Design"
          options={designs}
          value={design}
          onChange={(design) => restyle({ design })}
        />
        <Swatches
          label="Palette"
          options={palettes}
          value={palette}
          onChange={(palette) => restyle({ palette })}
        />
        <RowGroup>
          <Row
            icon={showLabel ? 'eye-outline' : 'eye-off-outline'}
            title="Show label"
            detail={
              showLabel ? 'Anyone who sees the card can read it' : 'The name stays off the card'
            }
            checked={showLabel}
            onPress={() => setShowLabel(!showLabel)}
          />
        </RowGroup>
      </View>
      <CaptionPicker level={level} choice={captionChoice} onChange={setCaptionChoice} />
    </JourneyScreen>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
});
