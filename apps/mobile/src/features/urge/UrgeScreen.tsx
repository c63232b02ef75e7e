import { breathAt, LIMITS, overLimit } from '@nocontact/domain';
import { type ReactElement, useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { goBack, paths } from '@/components/navigation';
import { useAction } from '@/components/useAction';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { clock } from '@/services/clock';
import { haptics } from '@/services/haptics';
import { useClock } from '@/services/useClock';
import { saved } from '@/store/toast';
import { finishUrge, type UrgeDraft, useUrgeCount } from '@/store/urges';
import { useWriting, WritingField } from '../journal';
import { Acknowledge } from './Acknowledge';
import { Breathe } from './Breathe';
import { Celebrate } from './Celebrate';
import { StepIntro } from './StepIntro';

const STEPS = ['acknowledge', 'breathe', 'letter', 'celebrate'] as const;
type Step = (typeof STEPS)[number];

export function UrgeScreen({ journey }: JourneyProps): ReactElement {
  const [step, setStep] = useState<Step>('acknowledge');
  const [draft, setDraft] = useState<UrgeDraft>({
    intensity: 3,
    trigger: '',
    letter: '',
    dictated: false,
  });
  // Dictation hands over its last words just before saving, sooner than a render.
  const latest = useRef(draft);
  const change = (patch: Partial<UrgeDraft>) =>
    setDraft((latest.current = { ...latest.current, ...patch }));
  const writing = useWriting(
    () => latest.current.letter,
    (letter) => change({ letter, dictated: true }),
  );

  const [breathingSince, setBreathingSince] = useState(0);
  const breath = breathAt(
    useClock(
      (now) => (step === 'breathe' ? Math.max(0, Math.floor((now - breathingSince) / 1000)) : 0),
      breathingSince,
    ),
  );
  if (breath.finished && step === 'breathe') setStep('letter');

  const resisted = useUrgeCount(journey.id);
  const [finish, saving] = useAction(async () => {
    writing.dictation.finish();
    if (overLimit(latest.current.letter, LIMITS.entryBody)) return;
    if (!(await saved(finishUrge(journey.id, latest.current)))) return;
    haptics.success();
    setStep('celebrate');
  });
  const guard = useLeaveGuard({
    active: step !== 'celebrate',
    title: 'Leave for now?',
    message: 'Nothing from this urge is saved. You can come back whenever you need to.',
  });

  const hasLetter = draft.letter.trim() !== '';
  const footer = {
    acknowledge: (
      <Button
        label="Next"
        disabled={Boolean(overLimit(draft.trigger, LIMITS.trigger))}
        onPress={() => {
          setBreathingSince(clock.now());
          setStep('breathe');
        }}
      />
    ),
    breathe: (
      <Button
        label="Skip"
        kind="soft"
        disabled={!breath.canSkip}
        onPress={() => setStep('letter')}
      />
    ),
    letter: (
      <>
        {!hasLetter && <Button label="Skip" kind="plain" onPress={finish} />}
        <Button
          label="Next"
          busy={saving}
          disabled={Boolean(overLimit(draft.letter, LIMITS.entryBody))}
          onPress={finish}
        />
      </>
    ),
    celebrate: <Button label="Done" onPress={() => goBack(paths.home(journey.id))} />,
  }[step];

  return (
    <>
      <JourneyScreen
        journey={journey}
        title={`Step ${STEPS.indexOf(step) + 1} of ${STEPS.length}`}
        footer={footer}
        reading={step === 'breathe' || step === 'celebrate'}
        scrollResetKey={step}
      >
        {step === 'acknowledge' && <Acknowledge {...draft} onChange={change} />}
        {step === 'breathe' && <Breathe breath={breath} />}
        {step === 'letter' && (
          <>
            <StepIntro title="Write it here instead">
              Everything you want to tell them. It goes to your journal and nowhere else.
            </StepIntro>
            <WritingField
              label="Letter"
              placeholder="What I want to say is…"
              value={draft.letter}
              writing={writing}
              onChangeText={(letter) => change({ letter })}
            />
          </>
        )}
        {step === 'celebrate' && (
          <Celebrate journey={journey} resisted={resisted} wroteLetter={hasLetter} />
        )}
      </JourneyScreen>
      {guard.question}
    </>
  );
}
