import { type Habit, habitTitleSchema, LIMITS } from '@nocontact/domain';
import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { Confirm } from '@/components/Confirm';
import { Field } from '@/components/Field';
import { errorOf } from '@/components/forms';
import { useAction } from '@/components/useAction';
import { habitActions } from '@/store/habits';
import { saved } from '@/store/toast';

interface HabitSheetProps {
  journeyId: string;
  /** The habit to rename; without one, a habit is added. */
  habit?: Habit;
  open: boolean;
  onClose(): void;
}

/** The form outlives the sheet, so a stray tap beside it loses no typing. */
export function HabitSheet({ journeyId, habit, open, onClose }: HabitSheetProps): ReactElement {
  const form = useForm({
    defaultValues: { title: habit?.title ?? '' },
    canSubmitWhenInvalid: true,
    async onSubmit({ value: { title }, formApi }) {
      const write = habit
        ? habitActions.rename(journeyId, habit.id, title)
        : habitActions.add(journeyId, title);
      if (!(await saved(write))) return;
      onClose();
      formApi.reset({ title: habit ? title.trim() : '' });
    },
  });
  const [submit] = useAction(() => form.handleSubmit());

  return (
    <Confirm
      open={open}
      title={habit ? 'Rename habit' : 'New habit'}
      confirmLabel="Save"
      onConfirm={() => {
        submit();
        return false;
      }}
      onCancel={() => form.reset()}
      onClose={onClose}
    >
      <form.Field name="title" validators={{ onChange: habitTitleSchema }}>
        {(field) => (
          <Field
            label="Habit name"
            placeholder="Something small you can do every day"
            autoFocus
            returnKeyType="done"
            limit={LIMITS.habitTitle}
            value={field.state.value}
            error={errorOf(field)}
            onChangeText={field.handleChange}
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
    </Confirm>
  );
}
