import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { AppError } from '../api/client';

/** Returns `{ lat, lng }` rounded to `decimalCount`, or throws an error that ends with `errorHint`. */
export async function requestCoordinates({ decimalCount, errorHint }) {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted)
    throw new AppError({
      code: 'location_denied',
      message: `Location is off for Handstamp. ${errorHint}`,
    });
  const { coords } = await getCurrentPositionAsync().catch(() => {
    throw new AppError({
      code: 'location_unavailable',
      message: `We couldn't find your location. ${errorHint}`,
    });
  });
  return {
    lat: Number(coords.latitude.toFixed(decimalCount)),
    lng: Number(coords.longitude.toFixed(decimalCount)),
  };
}
