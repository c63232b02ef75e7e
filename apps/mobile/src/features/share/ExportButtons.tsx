import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { PermissionNote } from '@/components/PermissionNote';
import { space } from '@/theme';
import type { useCardExport } from './useCardExport';

interface ExportButtonsProps {
  exporter: ReturnType<typeof useCardExport>;
  disabled: boolean;
}

export function ExportButtons({ exporter, disabled }: ExportButtonsProps): ReactElement {
  const { working, denied, request } = exporter;
  return (
    <>
      {denied && (
        <PermissionNote message="Saving to photos is off in Settings. You can still share the card." />
      )}
      <View style={styles.row}>
        <Button
          label="Save"
          kind="soft"
          icon="download-outline"
          busy={working === 'save'}
          disabled={disabled}
          onPress={() => request('save')}
          style={styles.save}
        />
        <Button
          label="Share"
          icon="share-outline"
          busy={working === 'share'}
          disabled={disabled}
          onPress={() => request('share')}
          style={styles.share}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  save: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  share: { flexGrow: 2, flexShrink: 1, paddingHorizontal: space.sm },
});
