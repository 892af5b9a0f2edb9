export { expect } from '@playwright/test';
export * from '../../../dev/server/client/index.js';
export * from '../../support/nights.js';
export { waitForRefund } from '../../support/testServer.js';
export { test } from './fixtures.js';
export * from './steps.js';
