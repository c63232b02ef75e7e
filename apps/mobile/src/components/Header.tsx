import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { goBack } from './navigation';

// A label is never cut short, so a long one is set smaller.
const LONG_TITLE = 22;

interface HeaderProps {
  title: string;
  parent: Href;
  action?: ReactNode;
}

export function Header({ title, parent, action }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon="chevron-back" onPress={() => goBack(parent)} />
      <AppText
        heading={1}
        variant={title.length > LONG_TITLE ? 'label' : 'card'}
        centered
        maxScale={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  title: { flex: 1 },
  action: { minWidth: size.target },
});
