import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import type { MomentInputProps } from './MomentInput.types';

const MINUTE_MS = 60_000;
const wholeMinute = (instant: number) => Math.floor(instant / MINUTE_MS) * MINUTE_MS;

export function MomentInput({
  mode,
  label,
  value,
  display,
  colors,
  scheme,
  fontFamily,
  onChange,
}: MomentInputProps): ReactElement {
  // Both pickers keep the other part of the instant themselves, in the system's current zone.
  const picker = {
    mode,
    value: new Date(value),
    onValueChange(_event: unknown, date: Date) {
      const picked = wholeMinute(date.getTime());
      if (picked !== wholeMinute(value)) onChange(picked);
    },
  };
  const field = [styles.field, { backgroundColor: colors.fill }];

  if (Platform.OS === 'ios') {
    return (
      <View style={field}>
        <DateTimePicker
          {...picker}
          display="compact"
          accessibilityLabel={label}
          accentColor={colors.accent}
          themeVariant={scheme}
        />
      </View>
    );
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: display }}
      // The component form would reopen the dialog on every render.
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={({ pressed }) => [field, pressed && styles.pressed]}
    >
      <Text style={[styles.text, { color: colors.text, fontFamily }]}>{display}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    justifyContent: 'center',
    minHeight: 52,
    padding: 8,
    borderRadius: 16,
  },
  pressed: { opacity: 0.7 },
  text: { paddingHorizontal: 8, fontSize: 16 },
});
