import { useDoorCount } from '../../lib/queries/door';
import { useWorkingEvent } from '../../lib/workspaces';
import { SwitchRow } from '../ui';

/** Lets the door learn that the room is full before it takes any money. */
export function useExceedsCapacity(headCount) {
  const count = useDoorCount(useWorkingEvent().id).data;
  return count !== undefined && count.inside + headCount > count.capacity;
}

export function OverrideSwitch({ value, onChange }) {
  return (
    <SwitchRow
      label="Venue full. Admit anyway?"
      hint="This is logged"
      value={value}
      onChange={onChange}
    />
  );
}
