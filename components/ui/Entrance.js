export { ReanimatedEntrance as Entrance } from './ReanimatedEntrance';
