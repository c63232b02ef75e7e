import { LIMITS } from '@nocontact/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Field, Labelled } from '@/components/Field';
import { Tap } from '@/components/Tap';
import { ACTION_GRADIENT, radius, space, useColors, WHITE } from '@/theme';
import { StepIntro } from './StepIntro';

interface AcknowledgeProps {
  intensity: number;
  trigger: string;
  onChange(change: { intensity?: number; trigger?: string }): void;
}

const STRENGTHS = ['A flicker', 'A tug', 'A real pull', 'Hard to sit with', 'Overwhelming'];

export function Acknowledge({ intensity, trigger, onChange }: AcknowledgeProps): ReactElement {
  const { card, line } = useColors();
  return (
    <>
      <StepIntro title="You came here instead">
        That is the hard part done. An urge is a wave: it rises, it peaks, and it passes.
      </StepIntro>
      <Labelled label="How strong is it?" aside={STRENGTHS[intensity - 1]}>
        <View role="group" aria-label="How strong is it?" style={styles.scale}>
          {[1, 2, 3, 4, 5].map((value) => (
            <Tap
              key={value}
              label={`Intensity ${value}`}
              chosen={value === intensity}
              onPress={() => onChange({ intensity: value })}
              style={[
                styles.step,
                {
                  borderColor: line,
                  backgroundColor: value === intensity ? ACTION_GRADIENT[0] : card,
                },
              ]}
            >
              <AppText variant="section" color={value === intensity ? WHITE : undefined}>
                {value}
              </AppText>
            </Tap>
          ))}
        </View>
      </Labelled>
      {intensity === STRENGTHS.length && (
        <AppText variant="note" tone="warm">
          If you feel unsafe, or like hurting yourself, call your local emergency number or a crisis
          line now. You don't have to hold this alone.
        </AppText>
      )}
      <Field
        label="Trigger"
        optional
        multiline
        placeholder="What set it off?"
        limit={LIMITS.trigger}
        value={trigger}
        onChangeText={(text) => onChange({ trigger: text })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: space.sm },
  step: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
