import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { AppText } from './AppText';
import { Tap } from './Tap';

interface Option<T> {
  value: T;
  label: string;
}

interface ChoiceProps<T, Extra = unknown> {
  label: string;
  options: readonly (Option<T> & Extra)[];
  value: T;
  onChange(value: T): void;
}

export function optionsOf<T extends string>(labels: Record<T, string>): Option<T>[] {
  return (Object.keys(labels) as T[]).map((value) => ({ value, label: labels[value] }));
}

/** `short` is shown in place of a label that only screen readers need in full. */
export function Segmented<T>(props: ChoiceProps<T, { short?: string }>): ReactElement {
  const { sunken, raised } = useColors();
  return (
    <View role="group" aria-label={props.label} style={[styles.track, { backgroundColor: sunken }]}>
      {props.options.map(({ value, label, short }) => {
        const chosen = value === props.value;
        return (
          <Tap
            key={label}
            label={label}
            chosen={chosen}
            onPress={() => props.onChange(value)}
            style={[styles.segment, chosen && [styles.lifted, { backgroundColor: raised }]]}
          >
            <AppText variant="label" tone={chosen ? 'tint' : 'muted'} centered>
              {short ?? label}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress(): void;
}

function Chip({ label, chosen, onPress }: ChipProps): ReactElement {
  const { tintSoft, tint, card, line } = useColors();
  const look = { backgroundColor: chosen ? tintSoft : card, borderColor: chosen ? tint : line };
  return (
    <Tap label={label} chosen={chosen} onPress={onPress} style={[styles.chip, look]}>
      <AppText variant="label" tone={chosen ? 'tint' : 'muted'} centered>
        {label}
      </AppText>
    </Tap>
  );
}

export function Chips<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.wrap}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function Swatches<T>(
  props: ChoiceProps<T, { colors: readonly [string, string] }>,
): ReactElement {
  const { tint, outline } = useColors();
  return (
    <View role="group" aria-label={props.label} style={styles.swatches}>
      {props.options.map(({ value, label, colors }) => (
        <Tap
          key={label}
          label={label}
          chosen={value === props.value}
          onPress={() => props.onChange(value)}
          style={[styles.swatch, { borderColor: value === props.value ? tint : 'transparent' }]}
        >
          <LinearGradient colors={colors} style={[styles.paint, { borderColor: outline }]} />
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: radius.field + 1 },
  segment: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.tile },
  lifted: { boxShadow: '0 1px 4px rgba(15, 23, 42, 0.1)' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  swatch: {
    width: 46,
    height: 46,
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  paint: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
