import { type Journey, type JourneyDraft, journeyDraftSchema, LIMITS } from '@nocontact/domain';
import { useForm, useStore } from '@tanstack/react-form';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { optionsOf, Segmented, Swatches } from '@/components/Choices';
import { Field, Labelled } from '@/components/Field';
import { errorOf } from '@/components/forms';
import { Header } from '@/components/Header';
import { paths } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { clock } from '@/services/clock';
import { useClock } from '@/services/useClock';
import { saved } from '@/store/toast';
import { accentHue, ACCENTS } from '@/theme';
import { RELATION_NAMES } from './relations';
import { StartField } from './StartField';

/** Archiving and restoring save the form too, so that no edit is left behind. */
type Intent = 'save' | 'toggleArchive';

interface JourneyFormProps {
  journey?: Journey;
  /** Stores the draft, and gives the way on from here. */
  save(draft: JourneyDraft, intent: Intent): Promise<() => void>;
  /** Set once the journey is being deleted, when edits no longer matter. */
  abandoned?: boolean;
  children?(submit: (intent: Intent) => void): ReactNode;
}

const COLOR_OPTIONS = ACCENTS.map(({ name, hue }) => ({
  value: hue.strong as string,
  label: name,
  colors: [hue.bright, hue.strong] as const,
}));

export function JourneyForm({
  journey,
  save,
  abandoned,
  children,
}: JourneyFormProps): ReactElement {
  const [defaultValues] = useState<JourneyDraft>({
    label: journey?.label ?? '',
    relationType: journey?.relationType ?? 'ex',
    color: journey?.color ?? accentHue().strong,
    start: null,
  });
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: {
      onChange: ({ formApi }) => formApi.parseValuesWithSchema(journeyDraftSchema(clock.now())),
    },
    onSubmitMeta: 'save' as Intent,
    onSubmit: ({ value, meta }) =>
      saved(
        save(value, meta).then((moveOn) => {
          guard.release();
          moveOn();
        }),
      ),
  });
  const [submit, saving] = useAction((intent: Intent) => form.handleSubmit(intent));
  const color = useStore(form.store, (state) => state.values.color);
  const changed = useStore(form.store, (state) => !state.isDefaultValue);
  const badStart = useStore(form.store, (state) => state.fieldMeta.start?.isValid === false);
  const guard = useLeaveGuard({
    active: changed && !abandoned,
    message: "What you changed here won't be kept.",
  });

  // A start that was just ahead stops being in the future.
  const thisMinute = useClock((now) => now - (now % 60_000));
  useEffect(() => void form.validate('change'), [form, thisMinute]);

  const header = journey ? (
    <Header title="Edit journey" parent={paths.home(journey.id)} />
  ) : (
    <Header title="New journey" parent={paths.journeys} />
  );

  return (
    <>
      <Screen
        header={header}
        hue={accentHue(color)}
        footer={
          <Button label="Save" disabled={badStart} busy={saving} onPress={() => submit('save')} />
        }
      >
        {!journey && (
          <AppText tone="muted">
            Who are you stepping away from? Their name stays on this device.
          </AppText>
        )}
        <form.Field name="label">
          {(field) => (
            <Field
              label="Label"
              placeholder="A name, an initial, anything"
              autoCapitalize="words"
              autoCorrect={false}
              limit={LIMITS.label}
              value={field.state.value}
              error={errorOf(field)}
              onChangeText={field.handleChange}
            />
          )}
        </form.Field>
        <form.Field name="relationType">
          {(field) => (
            <Labelled label="Relationship">
              <Segmented
                label="Relationship"
                options={optionsOf(RELATION_NAMES)}
                value={field.state.value}
                onChange={field.handleChange}
              />
            </Labelled>
          )}
        </form.Field>
        <form.Field name="start">
          {(field) => (
            <StartField
              value={field.state.value ?? (journey ? Date.parse(journey.startAt) : thisMinute)}
              error={errorOf(field)}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
        <form.Field name="color">
          {(field) => (
            <Labelled label="Accent colour" aside="Optional">
              <Swatches
                label="Accent colour"
                options={COLOR_OPTIONS}
                value={field.state.value}
                onChange={field.handleChange}
              />
            </Labelled>
          )}
        </form.Field>
        {children?.(submit)}
      </Screen>
      {guard.question}
    </>
  );
}
