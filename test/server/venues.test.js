import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { addPassType, createScenario, createVenue, setUpServer, signUp } from '../support/index.js';
import { assertFieldError, assertFields, signUpPassHolder } from '../support/office.js';

const server = await setUpServer();
const manager = await signUp(server);

function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'purple' } });
}

function uploadPhoto(venue, bytes) {
  return manager.post(`/venues/${venue.id}/photos`, { imageBase64: bytes.toString('base64') });
}

function downloadPhoto(photo) {
  return server.anonymous.get(`/photos/${photo.id}`);
}

test('a venue defaults to entry at 18, drinking at 21 and no fees', async () => {
  assertFields(await createVenue(manager), { minAge: 18, drinkingAge: 21, feePct: 0, feeFixed: 0 });
});

for (const timezone of ['Asia/Saigon', 'Europe/Kyiv', 'UTC']) {
  test(`the time zone ${timezone} is accepted`, async () => {
    assert.equal((await createVenue(manager, { timezone })).timezone, timezone);
  });
}

for (const [fieldName, value] of [
  ['timezone', 'Mars/Base'],
  ['timezone', 'BST'],
  ['timezone', 'EST'],
  ['currency', 'ABC'],
  ['lat', 91],
  ['lat', 'north'],
  ['capacity', 0],
  ['minAge', 19],
  ['feePct', 1.234],
  ['name', '   '],
]) {
  test(`${fieldName} "${value}" is refused`, async () => {
    await assertFieldError(createVenue(manager, { [fieldName]: value }), fieldName);
  });
}

test('case and spaces in city, currency and genres are normalized', async () => {
  const venue = await createVenue(manager, {
    city: ' New   York ',
    currency: 'usd',
    genres: ['House', ' house '],
  });
  assertFields(venue, { city: 'New York', currency: 'USD', genres: ['house'] });
});

test('a change keeps the fields that it leaves out', async () => {
  const venue = await createVenue(manager, { minAge: 21, feePct: 5 });
  assertFields(await manager.patch(`/venues/${venue.id}`, { name: 'Annex' }), {
    name: 'Annex',
    minAge: 21,
    feePct: 5,
  });
});

test('the public page omits the payout account', async () => {
  const venue = await createVenue(manager, { payoutAccountId: 'acct_1' });
  assertFields(await server.anonymous.get(`/venues/${venue.id}`), {
    name: venue.name,
    payoutAccountId: undefined,
  });
});

test('the currency can change until the first sale', async () => {
  const scenario = await createScenario(server);
  const setCurrency = (currency) =>
    scenario.manager.patch(`/venues/${scenario.venue.id}`, { currency });
  assert.equal((await setCurrency('EUR')).currency, 'EUR');
  await signUpPassHolder(scenario, await addPassType(scenario));
  await assertFieldError(setCurrency('CHF'), 'currency');
  await assert.doesNotReject(setCurrency('EUR'));
});

test('an uploaded photo loses its location data', async () => {
  const original = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(original).metadata()).exif);
  const photo = await uploadPhoto(await createVenue(manager), original);
  assertFields(await sharp(await downloadPhoto(photo)).metadata(), {
    format: 'webp',
    exif: undefined,
    xmp: undefined,
  });
});

test('a rotated photo is stored upright and scaled down', async () => {
  const original = await createImage(2400, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const photo = await uploadPhoto(await createVenue(manager), original);
  assertFields(await sharp(await downloadPhoto(photo)).metadata(), { width: 600, height: 1200 });
});

for (const [description, content] of [
  ['a text file', 'not an image'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
]) {
  test(`${description} is refused as a photo`, async () => {
    await assertFieldError(
      uploadPhoto(await createVenue(manager), Buffer.from(content)),
      'imageBase64',
    );
  });
}

test('a ninth photo is refused', async () => {
  const venue = await createVenue(manager);
  const bytes = await createImage().png().toBuffer();
  for (let index = 0; index < 8; index += 1) await uploadPhoto(venue, bytes);
  await assert.rejects(uploadPhoto(venue, bytes), { code: 'too_many_photos' });
  assert.equal((await manager.get(`/venues/${venue.id}`)).photoUrls.length, 8);
});

test('a deleted photo is neither listed nor served', async () => {
  const venue = await createVenue(manager);
  const photo = await uploadPhoto(venue, await createImage().png().toBuffer());
  await manager.delete(`/photos/${photo.id}`);
  assert.deepEqual((await manager.get(`/venues/${venue.id}`)).photoUrls, []);
  await assert.rejects(downloadPhoto(photo), { status: 404 });
});

test('closing a venue refunds its passes, removes its team and hides its page', async () => {
  const scenario = await createScenario(server);
  const guest = await signUpPassHolder(scenario, await addPassType(scenario));
  await scenario.manager.post(`/venues/${scenario.venue.id}/close`);
  assert.equal((await guest.get('/wallet')).passes[0].status, 'refunded');
  assert.deepEqual((await scenario.manager.get('/me')).memberships, []);
  await assert.rejects(guest.get(`/venues/${scenario.venue.id}`), { status: 404 });
});
