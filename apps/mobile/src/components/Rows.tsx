import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '@/services/textScale';
import { LARGE_TEXT, size, space, useColors } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Tap } from './Tap';
import { SwitchKnob } from './Toggle';

interface RowGroupProps {
  note?: string;
  children: ReactNode;
}

export function RowGroup({ note, children }: RowGroupProps): ReactElement {
  const { line } = useColors();
  return (
    <View style={styles.section}>
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <View
            key={(row as ReactElement).key}
            style={index > 0 && [styles.ruled, { borderColor: line }]}
          >
            {row}
          </View>
        ))}
      </Card>
      {note !== undefined && (
        <AppText variant="note" tone="muted" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

interface RowProps {
  icon: IconName;
  title: string;
  /** Says what a switch's state means. A button shows only its name, as voice control expects. */
  detail?: string;
  onPress(): void;
  danger?: boolean;
  /** Makes the row a switch. */
  checked?: boolean;
}

export function Row({ icon, title, detail, onPress, danger, checked }: RowProps): ReactElement {
  const colors = useColors();
  const roomy = useTextScale() <= LARGE_TEXT;
  const isSwitch = checked !== undefined;
  return (
    <Tap
      label={title}
      accessibilityHint={detail}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      {roomy && (
        <IconTile name={icon} {...(danger && { color: colors.danger, fill: colors.dangerSoft })} />
      )}
      <View style={styles.words}>
        <AppText variant="strong" tone={danger ? 'danger' : 'text'}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="note" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {isSwitch ? (
        <SwitchKnob on={checked} />
      ) : (
        <Icon name="chevron-forward" size={18} color={colors.outline} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  note: { paddingHorizontal: space.lg },
  group: { paddingVertical: 0, gap: 0 },
  ruled: { borderTopWidth: 1 },
  row: {
    minHeight: size.row,
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
});
