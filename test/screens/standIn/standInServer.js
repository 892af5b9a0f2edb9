import { AxiosError } from 'axios';
import { FIXTURES } from './fixtures.js';

const SWITCHES_OFF = { delayMs: 0, offline: false, refusal: null };

function findRouteName({ method, url }) {
  const requestLine = `${method.toUpperCase()} ${url}`;
  const matchesRequest = (name) =>
    new RegExp(`^${name.replace(/:\w+/g, '[^/]+')}$`).test(requestLine);
  return Object.keys(FIXTURES).find(matchesRequest) ?? requestLine;
}

/** An in-memory server that returns fixtures. It holds no state that a request could change. */
export const server = {
  /** `refusal` is the `{ status, code, message }` with which every request is rejected. */
  switches: { ...SWITCHES_OFF },
  requests: [],

  reset() {
    server.switches = { ...SWITCHES_OFF };
    server.requests = [];
  },

  listRequests(routeName) {
    return server.requests.filter((request) => request.routeName === routeName);
  },

  listRoutesWithoutFixture() {
    return server.requests.map(({ routeName }) => routeName).filter((name) => !(name in FIXTURES));
  },

  /** An axios adapter. */
  async handleRequest(config) {
    const { delayMs, offline, refusal } = server.switches;
    const routeName = findRouteName(config);
    server.requests.push({
      routeName,
      body: config.data && JSON.parse(config.data),
      authorization: config.headers.Authorization,
    });

    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const headers = { 'server-time': String(Date.now()) };
    if (refusal) {
      const { status, ...data } = refusal;
      throw new AxiosError(
        `Request failed with status code ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        { status, headers, data },
      );
    }
    const data = FIXTURES[routeName];
    return { status: data === null ? 204 : 200, headers, data: JSON.stringify(data) };
  },
};
