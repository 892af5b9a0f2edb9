import { requestCoordinates } from '../device/location';
import { useAction } from './useAction';

/** Finds the guest to about 100 m, which is all that the distance filter needs. */
export function useLocate(onSuccess) {
  return useAction(() => requestCoordinates({ decimalCount: 3, advice: 'Pick a city instead.' }), {
    showsErrorInline: true,
    onSuccess,
  });
}
