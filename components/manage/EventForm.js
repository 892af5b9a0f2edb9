import { useWatch } from 'react-hook-form';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { parseWallTime, shiftWallTime, toWallTime } from '../../lib/wallTime';
import { MINUTE_MS } from '../../rules/time';
import { FormDate, FormMoney, FormScreen, FormSwitch, FormText } from '../form';
import { GenreField } from './GenreField';

const DEFAULT_LAST_CALL_LEAD_MS = 30 * MINUTE_MS;

function toFormValues({
  title,
  description,
  genres,
  waitlistEnabled,
  doorPrice,
  startsAt,
  endsAt,
  lastCallAt,
}) {
  return {
    title,
    description,
    genres,
    waitlistEnabled,
    doorPrice,
    startsAt: toWallTime(startsAt),
    endsAt: toWallTime(endsAt),
    hasLastCall: lastCallAt !== null,
    lastCallAt:
      toWallTime(lastCallAt) ?? shiftWallTime(toWallTime(endsAt), -DEFAULT_LAST_CALL_LEAD_MS),
  };
}

// An unchanged time is sent with its offset, because a wall time can occur twice when clocks go back.
function toRequestFields({ hasLastCall, ...values }, event) {
  const readTime = (name) =>
    values[name] === toWallTime(event[name]) ? event[name] : values[name];
  return {
    ...values,
    startsAt: readTime('startsAt'),
    endsAt: readTime('endsAt'),
    lastCallAt: hasLastCall ? readTime('lastCallAt') : null,
  };
}

export function EventForm({ event, title, submitLabel, submitValues, onSuccess }) {
  const form = useApiForm({
    defaultValues: toFormValues(event),
    submitValues: (values) => submitValues(toRequestFields(values, event)),
    onSuccess,
  });
  const hasLastCall = useWatch({ control: form.control, name: 'hasLastCall' });

  // Moving the start moves the whole night.
  function shiftLaterTimes(startsAt, previousStartsAt) {
    if (!startsAt || !previousStartsAt) return;
    const shiftMs = parseWallTime(startsAt) - parseWallTime(previousStartsAt);
    for (const name of ['endsAt', 'lastCallAt']) {
      if (form.getValues(name)) form.setValue(name, shiftWallTime(form.getValues(name), shiftMs));
    }
  }

  const timeProps = { form, hasTime: true, initialValue: toWallTime(event.startsAt) };
  return (
    <FormScreen form={form} title={title} submitLabel={submitLabel}>
      <FormText
        form={form}
        name="title"
        label="Title"
        icon="musical-notes-outline"
        autoCapitalize="words"
      />
      <FormDate
        {...timeProps}
        name="startsAt"
        label="Starts"
        hint={`${event.timezone} time. Doors can scan from 2 hours before.`}
        onChanged={shiftLaterTimes}
      />
      <FormDate
        {...timeProps}
        name="endsAt"
        label="Ends"
        hint={
          event.status === 'published'
            ? 'Everyone with a pass or table is told of a new time.'
            : undefined
        }
      />
      <FormText
        form={form}
        name="description"
        label="Description"
        placeholder="Line-up, dress code, what to expect"
        multiline
        isOptional
      />
      <GenreField form={form} />
      <FormSwitch
        form={form}
        name="waitlistEnabled"
        label="Waitlist"
        hint="Guests can queue from their phones"
      />
      <FormSwitch
        form={form}
        name="hasLastCall"
        label="Set a last call"
        hint="No alcohol is sold after it"
      />
      {hasLastCall && <FormDate {...timeProps} name="lastCallAt" label="Last call at" />}
      <FormMoney
        form={form}
        name="doorPrice"
        label="Door price"
        currency={event.currency}
        hint="Leave it empty to charge what a Cover pass costs."
        isOptional
      />
    </FormScreen>
  );
}
