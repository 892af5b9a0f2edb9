import { router } from 'expo-router';
import { api } from '../../lib/api';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { shiftWallTime, toWallTime } from '../../lib/wallTime';
import { DAY_MS } from '../../rules/time';
import { FormDate, FormSheet, FormStepper } from '../form';

export function CopyEventSheet({ event, onClose }) {
  const nextWeek = shiftWallTime(toWallTime(event.startsAt), 7 * DAY_MS);
  const form = useApiForm({
    defaultValues: { startsAt: nextWeek, weekCount: 1 },
    submitValues: (values) => api.events.copy(event.id, values),
    successMessage: 'Copied. Publish each draft when you are ready.',
    onSuccess() {
      onClose();
      router.dismissTo('/manage/events');
    },
  });
  return (
    <FormSheet form={form} title="Copy or repeat" submitLabel="Create drafts" onClose={onClose}>
      <FormDate
        form={form}
        name="startsAt"
        label="First copy starts"
        hint="Pass types and prices are copied too."
        hasTime
        initialValue={nextWeek}
      />
      <FormStepper
        form={form}
        name="weekCount"
        label="Repeat weekly"
        hint="How many weeks in a row"
        unit="weeks"
        maximum={26}
      />
    </FormSheet>
  );
}
