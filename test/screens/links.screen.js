import { assignment, event, venue } from './standIn/records.js';
import { server } from './standIn/standInServer.js';
import { advanceTime, expectText, launchApp, pressControl } from './support/app.js';
import { openLink } from './support/phone.js';

const SCHEME_URL = `handstamp://event/${event.id}?promo=${assignment.code}`;
const DOOR_PREFERENCES = { workspace: { role: 'door', venueId: venue.id } };

async function requestQuote() {
  await pressControl(/Buy Cover/);
  return server.listRequests('POST /quotes').at(-1).body;
}

describe.each([SCHEME_URL, assignment.url])('the link %s', (url) => {
  test('applies its promoter code on a cold start', async () => {
    await launchApp(url);

    expect(await requestQuote()).toMatchObject({ promoterCode: assignment.code });
  });

  test('applies its promoter code in a running app', async () => {
    await launchApp();

    await openLink(url);
    await advanceTime();

    expect(await requestQuote()).toMatchObject({ promoterCode: assignment.code });
  });
});

test('a cold start without a link resumes the last staff area', async () => {
  await launchApp(null, { preferences: DOOR_PREFERENCES });

  expectText('84 / 120 inside');
});

test('a link takes precedence over the last staff area', async () => {
  await launchApp(SCHEME_URL, { preferences: DOOR_PREFERENCES });

  expectText(event.description);
});
