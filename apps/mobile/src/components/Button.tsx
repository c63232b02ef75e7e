import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ACTION_GRADIENT, radius, size, space, useColors, WHITE } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: 'main' | 'soft' | 'plain' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  repeatable?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  kind = 'main',
  icon,
  busy,
  style,
  ...tap
}: ButtonProps): ReactElement {
  const colors = useColors();
  const [fill, ink] = {
    main: [ACTION_GRADIENT[1], WHITE],
    soft: [colors.tintSoft, colors.tint],
    plain: ['transparent', colors.tint],
    danger: [colors.dangerSoft, colors.danger],
  }[kind];
  return (
    <Tap
      label={label}
      aria-busy={busy}
      {...tap}
      style={[styles.button, { backgroundColor: fill }, tap.disabled && styles.disabled, style]}
    >
      {kind === 'main' && <ActionFill />}
      {busy ? (
        <ActivityIndicator aria-label="Working" color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText variant="strong" color={ink} centered>
        {label}
      </AppText>
    </Tap>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  disabled?: boolean;
  repeatable?: boolean;
}

export function IconButton({ icon, ...props }: IconButtonProps): ReactElement {
  return (
    <Tap {...props} style={[styles.iconButton, props.disabled && styles.disabled]}>
      <Icon name={icon} size={24} />
    </Tap>
  );
}

/** What a list leaves free at its end, to scroll clear of an `AddButton`. */
export const LIST_END_ROOM = 120;

export function AddButton(props: Pick<IconButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <Tap {...props} style={styles.add}>
      <ActionFill />
      <Icon name="add" size={30} color={WHITE} />
    </Tap>
  );
}

function ActionFill() {
  return (
    <LinearGradient
      colors={ACTION_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  add: {
    width: 60,
    height: 60,
    alignSelf: 'flex-end',
    alignItems: 'center',
    marginRight: space.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  button: {
    minHeight: size.button,
    borderRadius: radius.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    overflow: 'hidden',
  },
  iconButton: { alignItems: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.4 },
});
