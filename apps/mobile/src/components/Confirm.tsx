import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { useAction } from './useAction';

interface ConfirmProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  /** For the button alone, and not for a stray tap beside the sheet. */
  onCancel?(): void;
  /** The sheet closes afterwards, unless this gives false. */
  onConfirm(): Promise<boolean | void> | boolean | void;
}

export function Confirm({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  disabled,
  onConfirm,
  onCancel,
  children,
  ...sheet
}: ConfirmProps): ReactElement {
  const [confirm, busy] = useAction(async () => {
    if ((await onConfirm()) !== false) sheet.onClose();
  });
  return (
    <Sheet {...sheet}>
      {message !== undefined && <AppText tone="muted">{message}</AppText>}
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          kind={danger ? 'danger' : 'main'}
          disabled={disabled}
          busy={busy}
          onPress={confirm}
        />
        <Button
          label={cancelLabel}
          kind="plain"
          onPress={() => {
            onCancel?.();
            sheet.onClose();
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.xs },
});
