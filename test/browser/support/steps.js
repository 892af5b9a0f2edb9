import { expect } from '@playwright/test';
import { extractSignInCode, listMail, waitUntil } from '../../../dev/server/client/index.js';

export function getByRole(scope, role, name) {
  return scope.getByRole(role, { name, exact: true });
}

export function pressButton(scope, name) {
  return getByRole(scope, 'button', name).click();
}

export function chooseOption(scope, name) {
  return getByRole(scope, 'radio', name).click();
}

export function openTab(page, name) {
  return getByRole(page, 'tab', name).click();
}

export function getGroup(page, name) {
  return getByRole(page, 'group', name);
}

export async function fillFields(page, valueByLabel) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

/** Covered screens stay in the page, so only visible text counts. */
export function getText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function expectText(scope, text) {
  return expect(getText(scope, text).first()).toBeVisible();
}

export async function approvePayment(page) {
  await pressButton(page, 'Pay');
  await pressButton(page, 'Approve');
}

export async function submitTypedCode(page, code) {
  await fillFields(page, { 'Type a code': code });
  await pressButton(page, 'Check');
}

export function expectGreenResult(page, text) {
  return expect(getByRole(page, 'alert', 'Scan accepted')).toContainText(text);
}

export function expectRedResult(page, text) {
  return expect(getByRole(page, 'alert', 'Scan refused')).toContainText(text);
}

/** Presses `buttonName` and returns the sign-in code that it sends to `email`. */
export async function requestCodeOnScreen(server, page, email, buttonName) {
  const mailCount = (await listMail(server, email)).length;
  await pressButton(page, buttonName);
  return waitUntil(async () => {
    const mail = await listMail(server, email);
    return mail.length > mailCount && extractSignInCode(mail[0]);
  });
}

/** Starts on the sign-in screen. */
export async function signUpOnScreen(server, page, name) {
  const email = `${crypto.randomUUID()}@handstamp.test`;
  await fillFields(page, { 'E-mail': email });
  await fillFields(page, {
    Code: await requestCodeOnScreen(server, page, email, 'Send me a code'),
  });
  await pressButton(page, 'Continue');
  await fillFields(page, { Name: name, 'Date of birth': '1994-03-02' });
  await pressButton(page, 'Create account');
}

export function loseNextReply(page, urlPattern) {
  return page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
