import { EventHero } from '../../components/event/EventHero';
import { reportUnhandledErrors } from '../../lib/device/unhandledErrors';
import { createCrashReporter } from '../../lib/services/crashReporter';
import { event, order } from './standIn/records.js';
import { server } from './standIn/standInServer.js';
import { expectText, launchApp } from './support/app.js';
import { takeCrashReports } from './support/phone.js';

jest.mock('../../components/event/EventHero', () => ({ EventHero: jest.fn() }));

test('a 5xx reaches Crashlytics', async () => {
  server.switches.refusal = { status: 500, code: 'internal', message: 'Something went wrong.' };

  await launchApp(`/tracker/${order.id}`);

  expect(takeCrashReports()).toEqual([
    `GET /orders/${order.id} failed: Request failed with status code 500`,
  ]);
});

test('a render error reaches Crashlytics and shows the crash screen', async () => {
  EventHero.mockImplementation(() => {
    throw new Error('EventHero failed to render');
  });

  await launchApp(`/event/${event.id}`);

  expect(takeCrashReports()).toEqual(['EventHero failed to render']);
  expectText("This screen didn't open");
  // React logs each error that a boundary catches.
  expect(console.error).toHaveBeenCalledTimes(1);
  console.error.mockClear();
});

test('an unhandled rejection reaches Crashlytics even if its reason is not an Error', () => {
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  reportUnhandledErrors(createCrashReporter());
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, 'rejected with a string');

  expect(takeCrashReports()).toEqual(['rejected with a string']);
});
