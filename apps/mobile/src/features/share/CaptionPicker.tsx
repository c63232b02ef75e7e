import { type Level, LIMITS, wordsFor } from '@nocontact/domain';
import type { ReactElement } from 'react';
import { Chips } from '@/components/Choices';
import { Field, Labelled } from '@/components/Field';

export interface CaptionChoice {
  /** A number picks one of the level's captions. */
  pick: number | 'none' | 'own';
  own: string;
}

export function captionOf({ pick, own }: CaptionChoice, level: Level): string {
  if (pick === 'none') return '';
  return pick === 'own' ? own.trim() : (wordsFor(level).captions[pick] ?? '');
}

interface CaptionPickerProps {
  level: Level;
  choice: CaptionChoice;
  onChange(choice: CaptionChoice): void;
}

export function CaptionPicker({ level, choice, onChange }: CaptionPickerProps): ReactElement {
  return (
    <>
      <Labelled label="Caption">
        <Chips<CaptionChoice['pick']>
          label="Caption"
          options={[
            ...wordsFor(level).captions.map((label, value) => ({ value, label })),
            { value: 'own', label: 'My own line' },
            { value: 'none', label: 'No caption' },
          ]}
          value={choice.pick}
          onChange={(pick) => onChange({ ...choice, pick })}
        />
      </Labelled>
      {choice.pick === 'own' && (
        <Field
          label="Your line"
          autoFocus
          limit={LIMITS.cardCaption}
          value={choice.own}
          onChangeText={(own) => onChange({ ...choice, own })}
        />
      )}
    </>
  );
}
