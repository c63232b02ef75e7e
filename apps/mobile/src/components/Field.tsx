import { codePoints, overLimit, withCommas } from '@nocontact/domain';
import { type ReactElement, type ReactNode, type Ref, useEffect } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { announce } from '@/services/access';
import { useTextScale } from '@/services/textScale';
import { radius, space, typeOf, useColors } from '@/theme';
import { AppText } from './AppText';

const BODY = typeOf('body');

interface LabelledProps {
  label: string;
  aside?: string;
  accessory?: ReactNode;
  children: ReactNode;
  grow?: boolean;
}

export function Labelled({ label, aside, accessory, children, grow }: LabelledProps): ReactElement {
  return (
    <View style={[styles.labelled, grow && styles.grow]}>
      <View style={styles.caption}>
        <AppText variant="label" style={styles.grow}>
          {label}
        </AppText>
        {aside !== undefined && (
          <AppText variant="note" tone="muted">
            {aside}
          </AppText>
        )}
        {accessory}
      </View>
      {children}
    </View>
  );
}

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  if (!message) return null;
  return (
    <AppText role="alert" variant="label" tone="danger">
      {message}
    </AppText>
  );
}

export interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  optional?: boolean;
  /** Text past it stays on screen, with an error that says by how much. */
  limit?: number;
  error?: string;
  /** A control beside the label, where the keyboard can't hide it. */
  accessory?: ReactNode;
  /** Takes the rest of the screen, and scrolls inside itself so the keyboard never hides the caret. */
  fill?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  optional,
  limit = Infinity,
  error,
  accessory,
  fill,
  ...input
}: FieldProps): ReactElement {
  const colors = useColors();
  const textScale = useTextScale();
  const problem = error ?? overLimit(input.value, limit);
  const length = codePoints(input.value);
  const count = length > limit * 0.8 && `${withCommas(length)} / ${withCommas(limit)}`;
  const look = {
    color: colors.text,
    backgroundColor: colors.card,
    outlineColor: problem ? colors.danger : colors.tint,
    borderColor: problem ? colors.danger : colors.outline,
  };
  const multiline = fill || input.multiline;
  return (
    <Labelled
      label={label}
      aside={count || (optional ? 'Optional' : undefined)}
      accessory={accessory}
      grow={fill}
    >
      <View style={fill && [styles.grow, { minHeight: 120 * textScale }]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          autoComplete="off"
          maxFontSizeMultiplier={BODY.maxFontSizeMultiplier}
          placeholderTextColor={colors.muted}
          keyboardAppearance={colors.scheme}
          {...input}
          multiline={multiline}
          style={[
            styles.input,
            look,
            multiline && [styles.multiline, { minHeight: 48 + 48 * textScale }],
            fill && styles.fill,
          ]}
        />
      </View>
      <FieldError message={problem} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: space.sm },
  grow: { flexGrow: 1 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  input: {
    fontFamily: BODY.style.fontFamily,
    fontSize: BODY.style.fontSize,
    minHeight: 52,
    outlineOffset: -1,
    borderWidth: 1,
    borderRadius: radius.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  multiline: { lineHeight: BODY.style.lineHeight, textAlignVertical: 'top' },
  fill: { position: 'absolute', width: '100%', height: '100%' },
});
