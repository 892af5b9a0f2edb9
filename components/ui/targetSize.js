import { useWorkingEvent } from '../../lib/workspaces';

/** The least height of anything tappable: 56 at the door and bar, 44 elsewhere. */
export function useTargetSize() {
  return useWorkingEvent() ? 56 : 44;
}
