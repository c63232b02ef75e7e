import type { EntryType } from '@nocontact/domain';

export const TYPE_NAMES: Record<EntryType, string> = {
  reflection: 'Reflection',
  gratitude: 'Gratitude',
  letter: 'Letter',
};

export const PROMPTS: Record<EntryType, string> = {
  reflection: 'How are you, really?',
  gratitude: 'One good thing from today, however small',
  letter: 'Say all of it. It will never be sent.',
};
