import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openSystemSettings } from '@/services/systemSettings';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Tap } from './Tap';

interface PermissionNoteProps {
  message: string;
}

export function PermissionNote({ message }: PermissionNoteProps): ReactElement {
  return (
    <View style={styles.note}>
      <AppText role="status" variant="note" tone="muted" centered>
        {message}
      </AppText>
      {openSystemSettings && (
        <Tap role="link" onPress={openSystemSettings}>
          <AppText variant="label" tone="tint">
            Open Settings
          </AppText>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
});
