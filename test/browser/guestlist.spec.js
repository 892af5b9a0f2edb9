import { addAssignedPromoter } from '../support/office.js';
import {
  createScenario,
  expect,
  expectText,
  fillFields,
  getByRole,
  getGroup,
  pressButton,
  signUp,
  test,
} from './support/index.js';

async function openImport({ server, openPhone }) {
  const promoter = await addAssignedPromoter(await createScenario(server));
  const page = await openPhone(promoter, '/promoter');
  await pressButton(page, 'Guestlist');
  await pressButton(page, 'Import list');
  return page;
}

async function openDoorList({ server, openPhone }) {
  const { manager, event } = await createScenario(server);
  const entries = [
    { guestName: 'José de la Peña', partySize: 3 },
    { guestName: 'Ann Other', partySize: 1 },
  ];
  await manager.post(`/events/${event.id}/guestlist/import`, { entries });
  return openPhone(manager, '/door/guestlist');
}

test('a pasted list is previewed with its duplicates and bad rows before it is saved', async ({
  server,
  openPhone,
}) => {
  const page = await openImport({ server, openPhone });
  await fillFields(page, { 'Paste a list': 'Ana Silva, 3\nSam Lee +1\nsilva ana\nBo, 0' });

  await pressButton(page, 'Preview');
  await expect(getByRole(page, 'switch', 'silva ana')).toContainText('Duplicate');
  await expectText(page, 'Line 4');

  await pressButton(page, 'Add 2 names');
  await expect(getByRole(page, 'button', /^Remove /)).toHaveCount(2);
});

test('a CSV file is imported with its names intact', async ({ server, openPhone }) => {
  const page = await openImport({ server, openPhone });
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  await (
    await chooserPromise
  ).setFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('"Peña, Zoë",3\r\n李明,2\r\n'),
  });

  await pressButton(page, 'Add 2 names');

  await expect(getByRole(page, 'button', 'Remove Peña, Zoë')).toBeVisible();
  await expect(getByRole(page, 'button', 'Remove 李明')).toBeVisible();
});

test('the door searches as it types', async ({ server, openPhone }) => {
  const page = await openDoorList({ server, openPhone });
  await expect(getGroup(page, 'Ann Other')).toBeVisible();
  await fillFields(page, { 'Search names': 'pena jose' });
  await expect(getGroup(page, 'Ann Other')).toHaveCount(0);
  await expect(getGroup(page, 'José de la Peña')).toBeVisible();
});

test('the door checks in part of a party and undoes a slip', async ({ server, openPhone }) => {
  const page = await openDoorList({ server, openPhone });
  const party = getGroup(page, 'José de la Peña');

  await pressButton(party, 'Fewer people arriving');
  await pressButton(party, 'Check in');
  await expect(party).toContainText('2 of 3 arrived');

  await pressButton(party, 'Undo one');
  await expectText(page, '1 / 900 inside');
});

test("a guestlist guest claims the door's pass and can order", async ({ server, openPhone }) => {
  const doorPage = await openDoorList({ server, openPhone });
  await pressButton(getGroup(doorPage, 'Ann Other'), 'Check in');
  const responsePromise = doorPage.waitForResponse('**/door-transfers');
  await pressButton(doorPage, 'Door pass');
  await expect(getByRole(doorPage, 'img', 'Door pass QR code')).toBeVisible();

  const page = await openPhone(
    await signUp(server),
    (await (await responsePromise).json()).items[0].url,
  );
  await pressButton(page, 'Claim this pass');
  await pressButton(page, /Cover pass/);
  await pressButton(page, 'Order a drink');

  await expectText(page, 'Test Club · Bar pickup');
  await expectText(doorPage, 'Every pass of this party is on a phone.');
});
