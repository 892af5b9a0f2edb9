// Large components that several staff screens share. staffComponents.web.js loads them on demand.
export { GuestlistEditor } from './guestlist/GuestlistEditor';
export { EventForm } from './manage/EventForm';
export { VenueForm } from './manage/VenueForm';
export { FloorPlan } from './station/FloorPlan';
export { ScannerCamera } from './station/ScannerCamera';

// On a phone everything is in one bundle, so there is nothing to load.
export async function preloadStationComponents() {}
