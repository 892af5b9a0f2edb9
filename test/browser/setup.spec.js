import { readFile } from 'node:fs/promises';
import {
  addMenuItem,
  addStaff,
  chooseOption,
  createScenario,
  expect,
  expectText,
  fillFields,
  getByRole,
  getText,
  pressButton,
  signUp,
  signUpOnScreen,
  test,
} from './support/index.js';

test('check 1: a new manager publishes an event that a guest sees under Tonight', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(null, '/');
  await pressButton(page, 'Sign in');
  await signUpOnScreen(server, page, 'Mara Quist');
  await pressButton(page, /Create a venue/);
  await fillFields(page, {
    'Venue name': 'Lantern',
    Address: '5 Dock Road',
    City: 'Osaka',
    Latitude: '34,69',
    Longitude: '135.50',
  });
  await pressButton(page, 'Create venue');
  await pressButton(page, /Create an event/);
  await fillFields(page, { Title: 'Opening Night' });
  await pressButton(page, 'Create event');
  await pressButton(page, 'Add a pass type');
  await fillFields(page, { 'Base price': '20.00' });
  await pressButton(page, 'Save pass type');
  await pressButton(page, 'Publish');
  await expectText(page, /^On sale$/);

  const guestPage = await openPhone(await signUp(server), '/');
  await pressButton(guestPage, 'All cities');
  await chooseOption(guestPage, 'Osaka');

  await expect(getByRole(guestPage, 'button', /Opening Night/)).toContainText(/Lantern.*\$20\.00/);
});

test('a price that cannot be read is a field error, and a decimal comma is accepted', async ({
  server,
  openPhone,
}) => {
  const { manager, event } = await createScenario(server);
  const page = await openPhone(manager, `/manage/event/${event.id}`);
  await pressButton(page, 'Add a pass type');

  await fillFields(page, { 'Base price': '12,5,0' });
  await pressButton(page, 'Save pass type');
  await expectText(page, 'Enter an amount such as 12.50');

  await fillFields(page, { 'Base price': '12,50' });
  await pressButton(page, 'Save pass type');
  await expectText(page, '$12.50');
});

test("saving an event from another time zone keeps the venue's time", async ({
  server,
  openPhone,
}) => {
  const { manager, event } = await createScenario(server, {
    venue: { timezone: 'Europe/Zurich' },
    event: { startsAt: '2037-07-10T23:00', endsAt: '2037-07-11T04:00' },
  });
  const page = await openPhone(manager, `/manage/event/${event.id}`, {
    timezoneId: 'America/New_York',
  });

  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    await pressButton(page, /Edit details/);
    await pressButton(page, 'Save event');
  }

  await expectText(page, 'Fri 10 Jul, 23:00–04:00');
  expect(new Date((await manager.get(`/events/${event.id}`)).startsAt).toISOString()).toBe(
    '2037-07-10T21:00:00.000Z',
  );
});

test('leaving a form asks before typed text is lost', async ({ server, openPhone }) => {
  const page = await openPhone((await createScenario(server)).manager, '/manage/events');
  await pressButton(page, 'New event');
  await fillFields(page, { Title: 'Half typed' });

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(getByRole(page, 'textbox', 'Title')).toHaveValue('Half typed');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(getByRole(page, 'heading', 'Events')).toBeVisible();
});

test('an event repeats weekly as drafts', async ({ server, openPhone }) => {
  const { manager, event } = await createScenario(server);
  const page = await openPhone(manager, `/manage/event/${event.id}`);

  await pressButton(page, /Copy or repeat/);
  await pressButton(page, 'More weeks');
  await pressButton(page, 'Create drafts');

  await expect(getText(page, /^Draft$/)).toHaveCount(2);
});

test('a manager adds a menu item with a choice', async ({ server, openPhone }) => {
  const { manager, venue } = await createScenario(server);
  const page = await openPhone(manager, '/manage/menu');

  await pressButton(page, 'New item');
  await pressButton(page, 'Add a size or mixer choice');
  await fillFields(page, {
    Name: 'Rum',
    Price: '9',
    Choice: 'Size',
    'Option 1': 'Single',
    'Option 2': 'Double',
    'Extra 2': '4,50',
  });
  await pressButton(page, 'Save item');

  await expect(getByRole(page, 'switch', 'Rum')).toContainText('$9.00');
  const [item] = (await manager.get(`/venues/${venue.id}/menu-items`)).items;
  expect(item.choices[0].options).toEqual([
    { name: 'Single', priceDelta: 0 },
    { name: 'Double', priceDelta: 450 },
  ]);
});

test('a manager adds a venue photo', async ({ server, openPhone }) => {
  const page = await openPhone((await createScenario(server)).manager, '/manage/venue');

  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (
    await chooserPromise
  ).setFiles({
    name: 'room.png',
    mimeType: 'image/png',
    buffer: await readFile('assets/icon.png'),
  });

  await expect(getByRole(page, 'img', 'Photo of Test Club')).toHaveJSProperty('naturalWidth', 1024);
});

test('an invite code puts a new user on the door', async ({ server, openPhone }) => {
  const managerPage = await openPhone((await createScenario(server)).manager, '/manage/staff');
  await pressButton(managerPage, 'Invite someone');
  await pressButton(managerPage, 'Create invite code');
  const code = await getText(managerPage, /^[A-Z0-9]{10}$/).textContent();

  const page = await openPhone(null, '/auth/sign-in');
  await signUpOnScreen(server, page, 'Dora Keeper');
  await pressButton(page, /Enter an invite code/);
  await fillFields(page, { 'Invite code': ` ${code.toLowerCase()} ` });
  await pressButton(page, 'Join the team');

  await expectText(page, '0 / 900 inside');
});

test('a removed member loses their screens', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  const doorPage = await openPhone(await addStaff(scenario, 'door'), '/door');
  await expectText(doorPage, '0 / 900 inside');
  const managerPage = await openPhone(scenario.manager, '/manage/staff');

  await pressButton(managerPage, /Test door/);
  await pressButton(managerPage, 'Remove from the team');
  await pressButton(managerPage, 'Remove');

  await expectText(doorPage, "You don't have this role");
});

test('switching role takes two taps, and the app reopens in that role', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone((await createScenario(server)).manager, '/manage');

  await pressButton(page, 'Switch role or venue');
  await pressButton(page, /Bar at Test Club/);
  await expectText(page, 'No open orders');

  await page.goto('/');
  await expectText(page, 'No open orders');
});

test('an edited menu item is deleted without a second question', async ({ server, openPhone }) => {
  const scenario = await createScenario(server);
  await addMenuItem(scenario);
  const page = await openPhone(scenario.manager, '/manage/menu');
  await pressButton(page, 'Edit Lager');
  await fillFields(page, { Price: '9' });
  await pressButton(page, 'Delete item');
  await pressButton(page, 'Delete');
  await expectText(page, 'The menu is empty');
});

test('Space toggles a switch', async ({ server, openPhone }) => {
  const page = await openPhone((await createScenario(server)).manager, '/manage/event/new');
  await getByRole(page, 'switch', 'Waitlist').press('Space');
  await expect(getByRole(page, 'switch', 'Waitlist')).not.toBeChecked();
});
