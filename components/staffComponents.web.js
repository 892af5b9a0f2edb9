import { lazy } from 'react';
import { loadAnimations } from './ui/Entrance.web';

// Metro moves whatever two screens import into a common bundle, which guests download too.
// A dynamic import gives each of these a bundle of its own.
const importGuestlistEditor = () => import('./guestlist/GuestlistEditor');
const importEventForm = () => import('./manage/EventForm');
const importVenueForm = () => import('./manage/VenueForm');
const importFloorPlan = () => import('./station/FloorPlan');
const importScannerCamera = () => import('./station/ScannerCamera');

function createLazyComponent(importModule, exportName) {
  return lazy(async () => ({ default: (await importModule())[exportName] }));
}

export const GuestlistEditor = createLazyComponent(importGuestlistEditor, 'GuestlistEditor');
export const EventForm = createLazyComponent(importEventForm, 'EventForm');
export const VenueForm = createLazyComponent(importVenueForm, 'VenueForm');
export const FloorPlan = createLazyComponent(importFloorPlan, 'FloorPlan');
export const ScannerCamera = createLazyComponent(importScannerCamera, 'ScannerCamera');

/** The door and bar must keep working when the connection drops. */
export function preloadStationComponents() {
  return Promise.all([importFloorPlan(), importScannerCamera(), loadAnimations()]);
}
