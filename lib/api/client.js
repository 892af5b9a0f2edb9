import axios from 'axios';
import { createStore } from '../createStore';

const REQUEST_TIMEOUT_MS = 15_000;
const SLOW_REQUEST_MS = 1000;

export const connection = createStore({
  isOffline: false,
  slowRequestCount: 0,
  readFailureMessage: null,
});

let configuration;
let serverClockOffsetMs = 0;

/** A failure whose `message` is fit to show. `status` is undefined if no reply arrived. */
export class AppError extends Error {
  constructor({ message, code, status, fields }) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

export function getErrorMessage(error) {
  return error instanceof AppError ? error.message : 'Something went wrong. Try again.';
}

/** True if the server may have carried the request out although it reported no result. */
export function isOutcomeUnknown(error) {
  return error.code === 'offline' || error.status >= 500;
}

export function configureClient(newConfiguration) {
  configuration = newConfiguration;
  connection.setState({ isOffline: false, readFailureMessage: null });
}

/** The server's time in milliseconds. Countdowns use it because a phone's clock may be wrong. */
export function getServerNow() {
  return Date.now() + serverClockOffsetMs;
}

function toAppError({ response }) {
  if (!response) return new AppError({ code: 'offline', message: 'No connection' });
  const {
    code,
    fields,
    message = "We can't reach Handstamp right now. Try again.",
  } = response.data ?? {};
  return new AppError({ status: response.status, code, fields, message });
}

function trackSlowRequest() {
  let isSlow = false;
  const changeCount = (difference) =>
    connection.setState({ slowRequestCount: connection.getState().slowRequestCount + difference });
  const timer = setTimeout(() => {
    isSlow = true;
    changeCount(1);
  }, SLOW_REQUEST_MS);
  return function stopTracking() {
    clearTimeout(timer);
    if (isSlow) changeCount(-1);
  };
}

async function sendRequest(options) {
  const { serverUrl, session, crashReporter } = configuration;
  const { token } = session.store.getState();
  const isRead = options.method === 'GET';
  const stopTracking = trackSlowRequest();
  try {
    const response = await axios.request({
      baseURL: `${serverUrl}/api`,
      timeout: REQUEST_TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      ...options,
    });
    const serverTime = response.headers['server-time'];
    // A Wi-Fi login page answers 200 too, and must not replace cached data.
    if (!serverTime) throw new Error('The response has no server-time header');
    serverClockOffsetMs = Number(serverTime) - Date.now();
    connection.setState({ isOffline: false });
    if (isRead) connection.setState({ readFailureMessage: null });
    return response.data;
  } catch (cause) {
    const error = toAppError(cause);
    const isOffline = error.code === 'offline';
    // Polling fails every few seconds while offline, so only the first failure is reported.
    if (error.status >= 500 || (isOffline && !connection.getState().isOffline)) {
      crashReporter.record(new Error(`${options.method} ${options.url} failed: ${cause.message}`));
    }
    connection.setState({ isOffline });
    // Up to 404, a status is about one record or caller. Above, data on screen has stopped refreshing.
    if (isRead && error.status > 404) connection.setState({ readFailureMessage: error.message });
    if (error.status === 401) await session.expireToken(token);
    throw error;
  } finally {
    stopTracking();
  }
}

export const http = {
  get: (url, params) => sendRequest({ method: 'GET', url, params }),
  post: (url, data = {}, options) => sendRequest({ method: 'POST', url, data, ...options }),
  put: (url, data = {}) => sendRequest({ method: 'PUT', url, data }),
  patch: (url, data) => sendRequest({ method: 'PATCH', url, data }),
  delete: (url) => sendRequest({ method: 'DELETE', url }),
};
