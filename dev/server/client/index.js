export * from './accounts.js';
export * from './apiClient.js';
export * from './clock.js';
export * from './purchases.js';
export * from './resetDesk.js';
export * from './venues.js';
export * from './waitUntil.js';
