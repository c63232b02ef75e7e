import {
  type Entry,
  ENTRY_TYPES,
  type EntryDraft,
  entryDraftSchema,
  LIMITS,
} from '@nocontact/domain';
import { useForm, useStore } from '@tanstack/react-form';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Button';
import { optionsOf, Segmented } from '@/components/Choices';
import { Confirm } from '@/components/Confirm';
import { Field } from '@/components/Field';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { goBack, paths } from '@/components/navigation';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useEntry } from '@/store/entries';
import { PROMPTS, TYPE_NAMES } from './entryTypes';
import { useAutosave, wasEmptied } from './useAutosave';
import { useWriting, WritingField } from './WritingField';

const NEW = 'new';

export function EntryScreen({ journey }: JourneyProps): ReactElement {
  // From here on the editor owns the text, whatever becomes of the stored entry or the path.
  const [entryId] = useState(useLocalSearchParams<{ entryId: string }>().entryId);
  const found = useEntry(journey.id, entryId);
  const [opened, setOpened] = useState<Entry>();
  if (found && !opened) setOpened(found);

  if (entryId === NEW || opened) return <Editor journey={journey} opened={opened} />;
  if (found !== null) return <Screen />;
  return <NotFound thing="entry" parent={paths.journal(journey.id)} parentName="your journal" />;
}

function whyHeldBack(draft: EntryDraft, opened?: Entry): string | undefined {
  if (wasEmptied(draft, opened))
    return 'An emptied entry keeps its last text. To remove it, use Delete.';
  if (entryDraftSchema.safeParse(draft).success) return undefined;
  return "Text over the limit isn't saved until you shorten it.";
}

function Editor({ journey, opened }: JourneyProps & { opened?: Entry }) {
  const navigation = useNavigation<{ setParams(params: { entryId: string }): void }>();
  const askedType = useLocalSearchParams().type;
  const parent = paths.journal(journey.id);
  const [deleting, setDeleting] = useState(false);
  const [defaultValues] = useState<EntryDraft>({
    type: opened?.type ?? ENTRY_TYPES.find((type) => type === askedType) ?? 'reflection',
    title: opened?.title ?? '',
    body: opened?.body ?? '',
    dictated: opened?.dictated ?? false,
  });
  const form = useForm({ defaultValues });
  const draft = useStore(form.store, (state) => state.values);

  const writing = useWriting(
    () => form.state.values.body,
    (body) => {
      form.setFieldValue('body', body);
      form.setFieldValue('dictated', true);
    },
  );
  const autosave = useAutosave({
    journeyId: journey.id,
    opened,
    draft,
    latestDraft: () => form.state.values,
    onStored: (entry) => navigation.setParams({ entryId: entry?.id ?? NEW }),
  });
  const heldBack = whyHeldBack(draft, opened);
  const guard = useLeaveGuard({
    active: autosave.unsaved || writing.dictation.state === 'listening',
    message:
      heldBack ?? "Your latest changes couldn't be saved. Stay to try again, or to copy them.",
    save() {
      writing.dictation.finish();
      return autosave.save();
    },
  });

  async function remove() {
    if (!(await autosave.remove())) return;
    guard.release();
    goBack(parent);
  }

  return (
    <>
      <JourneyScreen
        journey={journey}
        title={opened ? 'Edit entry' : 'Write'}
        parent={parent}
        action={
          autosave.stored && (
            <IconButton label="Delete" icon="trash-outline" onPress={() => setDeleting(true)} />
          )
        }
      >
        <Segmented
          label="Type"
          options={optionsOf(TYPE_NAMES)}
          value={draft.type}
          onChange={(type) => form.setFieldValue('type', type)}
        />
        <Field
          label="Title"
          optional
          limit={LIMITS.entryTitle}
          value={draft.title}
          onChangeText={(title) => form.setFieldValue('title', title)}
        />
        <WritingField
          label="Entry"
          placeholder={PROMPTS[draft.type]}
          value={draft.body}
          writing={writing}
          onChangeText={(body) => form.setFieldValue('body', body)}
        />
        {heldBack && (
          <AppText variant="note" tone="warm">
            {heldBack}
          </AppText>
        )}
      </JourneyScreen>
      <Confirm
        open={deleting}
        danger
        title="Delete this entry?"
        message="It is erased from this device. This can't be undone."
        confirmLabel="Delete"
        onConfirm={remove}
        onClose={() => setDeleting(false)}
      />
      {guard.question}
    </>
  );
}
