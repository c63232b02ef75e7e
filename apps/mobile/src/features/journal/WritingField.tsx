import { insertWords, LIMITS } from '@nocontact/domain';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { PermissionNote } from '@/components/PermissionNote';
import { Tap } from '@/components/Tap';
import { useDictation } from '@/services/dictation';
import type { Dictation } from '@/services/dictation.types';
import { showToast } from '@/store/toast';
import { radius, space, useColors } from '@/theme';

export interface Writing {
  dictation: Dictation;
  onSelectionChange: TextInputProps['onSelectionChange'];
}

/** Dictation that lands at the cursor of a text which the caller keeps. */
export function useWriting(getText: () => string, onDictated: (text: string) => void): Writing {
  // Counted from the end, which stays right when a phone reports no move after an insertion.
  const afterCursor = useRef(0);
  const dictation = useDictation({
    onText(words) {
      const text = getText();
      const cursor = Math.max(0, text.length - afterCursor.current);
      const next = insertWords({ text, cursor }, words);
      afterCursor.current = next.text.length - next.cursor;
      onDictated(next.text);
    },
    onUnavailable: () => showToast("Voice input isn't available"),
  });
  return {
    dictation,
    onSelectionChange({ nativeEvent }) {
      afterCursor.current = Math.max(0, getText().length - nativeEvent.selection.end);
    },
  };
}

interface WritingFieldProps {
  label: string;
  placeholder: string;
  value: string;
  writing: Writing;
  onChangeText(text: string): void;
}

export function WritingField({ writing, ...field }: WritingFieldProps): ReactElement {
  const colors = useColors();
  const { state, heard, toggle } = writing.dictation;
  const listening = state === 'listening';
  const mic = (
    <Tap
      label={listening ? 'Stop dictation' : 'Dictate'}
      onPress={toggle}
      style={[styles.mic, { backgroundColor: listening ? colors.dangerSoft : colors.tintSoft }]}
    >
      <Icon
        name={listening ? 'stop' : 'mic-outline'}
        color={listening ? colors.danger : colors.tint}
      />
    </Tap>
  );
  return (
    <View style={styles.writing}>
      <Field
        {...field}
        fill
        limit={LIMITS.entryBody}
        accessory={state !== 'denied' && mic}
        onSelectionChange={writing.onSelectionChange}
      />
      {state === 'denied' && <PermissionNote message="Dictation is off in Settings" />}
      {listening && (
        <AppText variant="note" tone="muted">
          {heard || 'Listening…'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  writing: { flexGrow: 1, gap: space.sm },
  mic: { alignItems: 'center', borderRadius: radius.pill },
});
