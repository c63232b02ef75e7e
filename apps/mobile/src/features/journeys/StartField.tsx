import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldError, Labelled } from '@/components/Field';
import { format } from '@/services/locale';
import { MomentInput } from '@/services/MomentInput';
import { useTextScale } from '@/services/textScale';
import { fontFamilies, radius, space, useColors } from '@/theme';

interface StartFieldProps {
  value: number;
  error?: string;
  onChange(value: number): void;
}

const PARTS = [
  { mode: 'date', label: 'Start date' },
  { mode: 'time', label: 'Start time' },
] as const;

export function StartField({ value, error, onChange }: StartFieldProps): ReactElement {
  const { text, card, tint, outline, danger, scheme } = useColors();
  const flexBasis = 150 * useTextScale();
  return (
    <View style={styles.field}>
      <View style={styles.parts}>
        {PARTS.map(({ mode, label }) => (
          <View key={mode} style={[styles.part, { flexBasis }]}>
            <Labelled label={label}>
              <View style={[styles.box, { borderColor: error ? danger : outline }]}>
                <MomentInput
                  mode={mode}
                  label={label}
                  value={value}
                  display={Number.isNaN(value) ? '' : format[mode](value)}
                  colors={{ text, fill: card, accent: tint }}
                  scheme={scheme}
                  fontFamily={fontFamilies.regular}
                  onChange={onChange}
                />
              </View>
            </Labelled>
          </View>
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <AppText variant="note" tone="muted">
          If you began earlier, set that day. It all counts.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  box: { borderWidth: 1, borderRadius: radius.field + 1 },
  part: { flexGrow: 1, flexShrink: 1 },
});
