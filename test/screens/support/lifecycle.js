import { format } from 'node:util';
import { cleanupAsync } from '@testing-library/react-native';
import axios from 'axios';
import { SERVER_TIME } from '../standIn/records.js';
import { server } from '../standIn/standInServer.js';
import { resetPhone, takeCrashReports } from './phone.js';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://handstamp.test';
axios.defaults.adapter = server.handleRequest;
jest.spyOn(console, 'error').mockImplementation();

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(SERVER_TIME) });
  server.reset();
  await resetPhone();
});

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
  expect({
    routesWithoutFixture: server.listRoutesWithoutFixture(),
    consoleErrors: console.error.mock.calls.map((callArguments) => format(...callArguments)),
    crashReports: takeCrashReports(),
  }).toEqual({ routesWithoutFixture: [], consoleErrors: [], crashReports: [] });
});
