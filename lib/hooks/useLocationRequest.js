import { requestCoordinates } from '../device/location';
import { useAction } from './useAction';

/** Finds the guest to about 100 m, which is all that the distance filter needs. */
export function useLocationRequest(onSuccess) {
  return useAction(
    () => requestCoordinates({ decimalCount: 3, errorHint: 'Pick a city instead.' }),
    {
      showsErrorInline: true,
      onSuccess,
    },
  );
}
