import { type Entry, type EntryDraft, entryDraftSchema } from '@nocontact/domain';
import { useEffect, useState } from 'react';
import { onLeavingForeground } from '@/services/lifecycle';
import { deleteEntry, saveEntry } from '@/store/entries';
import { saved } from '@/store/toast';

const SAVE_EVERY_MS = 300;

interface AutosaveOptions {
  journeyId: string;
  /** Missing for a new entry. */
  opened?: Entry;
  draft: EntryDraft;
  latestDraft(): EntryDraft;
  onStored(entry: Entry | undefined): void;
}

interface Autosave {
  stored?: Entry;
  unsaved: boolean;
  /** Gives false if a field was held back or the write failed. */
  save(): Promise<boolean>;
  remove(): Promise<boolean>;
}

const isBlank = ({ title, body }: EntryDraft) => !title.trim() && !body.trim();

function isStoredAs(draft: EntryDraft, entry: Entry | undefined): boolean {
  if (!entry) return isBlank(draft);
  const { type, title = '', body } = entry;
  return draft.type === type && draft.title.trim() === title && draft.body === body;
}

/** Clearing an old entry by accident must not erase it. */
export function wasEmptied({ body }: EntryDraft, opened?: Entry): boolean {
  return Boolean(opened?.body.trim()) && !body.trim();
}

/** A field that is held back keeps its stored text, and doesn't stop the others from saving. */
function storable(draft: EntryDraft, opened?: Entry, stored?: Entry): EntryDraft {
  const titleFits = entryDraftSchema.shape.title.safeParse(draft.title).success;
  const bodyFits = entryDraftSchema.shape.body.safeParse(draft.body).success;
  return {
    ...draft,
    title: titleFits ? draft.title : (stored?.title ?? ''),
    body: bodyFits && !wasEmptied(draft, opened) ? draft.body : (stored?.body ?? ''),
  };
}

/** Saves while the user types and when the app is hidden, since a killed app never leaves. */
export function useAutosave(options: AutosaveOptions): Autosave {
  const [stored, setStored] = useState(options.opened);
  const [saver] = useState(() => createSaver(options, setStored));
  const unsaved = !isStoredAs(options.draft, stored);

  useEffect(() => {
    if (unsaved) saver.saveSoon();
  }, [saver, unsaved, options.draft, stored]);

  useEffect(() => {
    const stopListening = onLeavingForeground(() => void saver.save());
    return () => {
      stopListening();
      void saver.save();
    };
  }, [saver]);

  return { stored, unsaved, save: saver.save, remove: saver.remove };
}

function createSaver(
  { journeyId, opened, latestDraft, onStored }: AutosaveOptions,
  setStored: (entry: Entry | undefined) => void,
) {
  let stored = opened;
  let removed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let line = Promise.resolve(true);

  // Each write builds on the entry that the one before it stored.
  function inLine(task: () => Promise<boolean>): Promise<boolean> {
    line = line.then(task);
    return line;
  }

  async function store(draft: EntryDraft) {
    // A new entry that is emptied again leaves nothing behind.
    const next =
      !opened && stored && isBlank(draft)
        ? void (await deleteEntry(stored))
        : await saveEntry(journeyId, draft, stored);
    if (next?.id !== stored?.id) onStored(next);
    stored = next;
    setStored(next);
  }

  function save() {
    clearTimeout(timer);
    timer = undefined;
    return inLine(async () => {
      if (removed) return true;
      const draft = storable(latestDraft(), opened, stored);
      if (!isStoredAs(draft, stored) && !(await saved(store(draft)))) return false;
      return isStoredAs(latestDraft(), stored);
    });
  }

  return {
    save,
    saveSoon() {
      timer ??= setTimeout(() => void save(), SAVE_EVERY_MS);
    },
    remove: () => inLine(async () => (removed = !stored || (await saved(deleteEntry(stored))))),
  };
}
