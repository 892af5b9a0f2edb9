export { ReanimatedEntrance as Entrance } from './ReanimatedEntrance';

// On a phone, Reanimated is part of the app's bundle, so there is nothing to load.
export async function loadAnimations() {}
