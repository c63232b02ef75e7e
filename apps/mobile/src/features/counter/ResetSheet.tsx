import { LIMITS, overLimit } from '@nocontact/domain';
import { type ReactElement, useState } from 'react';
import { Confirm } from '@/components/Confirm';
import { Field } from '@/components/Field';
import { resetStart } from '@/store/journeys';
import { saved, showToast } from '@/store/toast';

interface ResetSheetProps {
  journeyId: string;
  open: boolean;
  onClose(): void;
}

export function ResetSheet({ journeyId, open, onClose }: ResetSheetProps): ReactElement {
  const [note, setNote] = useState('');

  async function reset() {
    if (!(await saved(resetStart(journeyId, note)))) return false;
    setNote('');
    showToast('Counting again from now. Be kind to yourself.');
    return true;
  }

  return (
    <Confirm
      open={open}
      title="Start again from now?"
      message="Contact happens, and it doesn't undo the healing. The counter and levels start over. Your journal, photos, habits and streak are kept, and this run goes into your history."
      confirmLabel="Reset"
      disabled={Boolean(overLimit(note, LIMITS.resetNote))}
      onConfirm={reset}
      onCancel={() => setNote('')}
      onClose={onClose}
    >
      <Field
        label="Note"
        optional
        multiline
        placeholder="What might help next time?"
        limit={LIMITS.resetNote}
        value={note}
        onChangeText={setNote}
      />
    </Confirm>
  );
}
