import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Confirm } from '@/components/Confirm';
import { Field } from '@/components/Field';
import { Header } from '@/components/Header';
import { paths } from '@/components/navigation';
import { Row, RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { deleteEverything } from '@/store/erase';
import { saved } from '@/store/toast';

const CONFIRMING_WORD = 'DELETE';

export function SettingsScreen(): ReactElement {
  const [deleting, setDeleting] = useState(false);
  const [typed, setTyped] = useState('');

  async function erase() {
    if (!(await saved(deleteEverything()))) return false;
    // With nothing stored, the list leads on to onboarding.
    router.dismissTo(paths.journeys);
    return true;
  }

  return (
    <>
      <Screen header={<Header title="Settings" parent={paths.journeys} />}>
        <RowGroup note="Everything stays on this device. There is no account and no tracking.">
          <Row
            icon="lock-closed-outline"
            title="Privacy"
            onPress={() => router.push(paths.privacy)}
          />
          <Row
            icon="information-circle-outline"
            title="About"
            onPress={() => router.push(paths.about)}
          />
        </RowGroup>
        <RowGroup note="Erases every journey, entry and photo.">
          <Row
            danger
            icon="trash-outline"
            title="Delete all data"
            onPress={() => setDeleting(true)}
          />
        </RowGroup>
      </Screen>
      <Confirm
        open={deleting}
        danger
        title="Delete all data?"
        message="Every journey, habit, journal entry and photo is erased from this device. There is no backup, so this can't be undone."
        confirmLabel="Delete everything"
        disabled={typed.trim() !== CONFIRMING_WORD}
        onConfirm={erase}
        onClose={() => {
          setDeleting(false);
          setTyped('');
        }}
      >
        <Field
          label={`Type ${CONFIRMING_WORD} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </Confirm>
    </>
  );
}
