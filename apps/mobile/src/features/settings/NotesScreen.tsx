import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { paths } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { space } from '@/theme';

interface NotesScreenProps {
  title: string;
  /** Each heading with its text. */
  notes: Record<string, string>;
}

export function NotesScreen({ title, notes }: NotesScreenProps): ReactElement {
  return (
    <Screen header={<Header title={title} parent={paths.settings} />} reading>
      {Object.entries(notes).map(([heading, text]) => (
        <Card key={heading} style={styles.note}>
          <AppText heading={2} variant="card">
            {heading}
          </AppText>
          <AppText tone="muted">{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.xs, padding: space.edge },
});
