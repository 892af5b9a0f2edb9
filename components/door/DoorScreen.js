import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { useAdmission } from '../../lib/hooks/useAdmission';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { useDoorCount } from '../../lib/queries/door';
import { useWorkingEvent } from '../../lib/workspaces';
import { FormSheet, FormWholeNumber } from '../form';
import { StationScreen } from '../station/StationScreen';
import { Button, ConfirmDialog, ProgressBar, Text } from '../ui';

function CorrectionSheet({ eventId, inside, onClose }) {
  const form = useApiForm({
    defaultValues: { inside },
    submitValues: (values) => api.door.correctCount(eventId, values),
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title="Correct the count" submitLabel="Save count" onClose={onClose}>
      <FormWholeNumber
        form={form}
        name="inside"
        label="People inside"
        hint="Corrections are logged."
        selectTextOnFocus
      />
    </FormSheet>
  );
}

function DoorCount() {
  const eventId = useWorkingEvent().id;
  const count = useDoorCount(eventId).data;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const countOut = useAction(() => api.door.countOut(eventId), { isRepeatable: true });
  const countBackIn = useAdmission((override) => api.door.countBackIn(eventId, { override }), {
    isRepeatable: true,
  });
  const countText = count
    ? `${count.inside} / ${count.capacity} ${count.inside >= count.capacity ? 'full' : 'inside'}`
    : 'Counting…';

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={`${countText}. Correct the count`}
        disabled={!count}
        onPress={() => setIsCorrecting(true)}
        className="min-h-14 flex-1 justify-center gap-1.5 pr-1 active:opacity-70"
      >
        <Text variant="card" tone="white">
          {countText}
        </Text>
        <ProgressBar
          label="Share of capacity"
          tone="white"
          value={count?.inside}
          maximum={count?.capacity}
        />
      </Pressable>
      <Button variant="overlay" isCompact label="Out" onPress={countOut.run} />
      <Button variant="overlay" isCompact label="Back in" onPress={countBackIn.run} />
      {isCorrecting && (
        <CorrectionSheet
          eventId={eventId}
          inside={count.inside}
          onClose={() => setIsCorrecting(false)}
        />
      )}
      {countBackIn.overrideDialog && <ConfirmDialog {...countBackIn.overrideDialog} />}
    </View>
  );
}

/** Every door screen shows the count of people inside. */
export function DoorScreen(props) {
  return <StationScreen headerContent={<DoorCount />} isScrollable={false} {...props} />;
}
