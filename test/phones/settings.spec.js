import { expect, test } from './support/fixtures.js';
import {
  askForCode,
  codeSentTo,
  downloadExport,
  enterInviteCode,
  fillPickup,
  inviteCodeOf,
  openSetting,
  setClock,
  signUp,
} from './support/journeys.js';

async function openLink(page, phone, url) {
  page.once('dialog', (dialog) => dialog.accept(url));
  await phone.press('Open a link');
}

async function unpairAfterRequest({ ana, ben }) {
  await fillPickup(ana);
  await ana.tap('Ask Ben');
  await ben.tap(/^Pick up Ana/);
  await openSetting(ana, 'Unpair');
  await ana.tap('Unpair from Ben');
  await ana.tap('Yes, unpair');
}

test('moves the other phone to Pairing, from where it can export', async ({ page, couple }) => {
  const { ben } = couple;
  await unpairAfterRequest(couple);
  await ben.sees(/^Your pairing has ended.*until: Fri 9 Apr, 13:0\d$/);
  await ben.tap('Export data');
  expect((await downloadExport(page, ben)).tasks).toMatchObject([{ state: 'cancelled' }]);
});

test('starts empty when the same two pair again', async ({ couple }) => {
  const { ana, ben } = couple;
  await unpairAfterRequest(couple);
  await enterInviteCode(ana, await inviteCodeOf(ben));
  await ben.sees('No tasks yet — ask for something');
  await ben.tap('Activity', 'link');
  await ben.sees('Nothing new yet');
});

test('follows a link to a screen of the couple', async ({ page, couple: { ana } }) => {
  await openLink(page, ana, 'kissmile://wish-list');
  await ana.sees('Nothing wanted right now');
});

test('follows only links to Settings and Export until paired', async ({ page, ana }) => {
  await signUp(page, ana, 'Ana');
  await ana.sees('Your invite code');
  for (const path of ['period', 'home', 'export']) await openLink(page, ana, `kissmile://${path}`);
  await ana.sees('A copy of everything');
  await ana.tap('Back');
  await ana.sees('Your invite code');
});

test('changes the sign-in address with a code', async ({ page, couple: { ana } }) => {
  await openSetting(ana, /^Sign-in address/);
  const email = await askForCode(ana);
  await ana.type('Sign-in code', await codeSentTo(page, email));
  await ana.sees(email);
});

test('keeps the chosen appearance after a restart', async ({ couple: { ana } }) => {
  await openSetting(ana, /^Appearance/);
  await ana.tap('Dark', 'radio');
  await ana.press('Kill the app');
  await ana.press('Open Kissmile');
  await expect(ana.text('Open tasks')).toHaveCSS('color', 'rgb(246, 242, 248)');
});

test('shows no banner for a kind that is switched off', async ({ page, couple: { ana, ben } }) => {
  await openSetting(ben, 'Notifications');
  const savedResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await ben.tap('Nudges', 'switch');
  await savedResponse;
  await ana.tap('Nudge');
  await ben.tap('Back');
  await ben.tap('Activity', 'link');
  await ben.sees('Ana is thinking of you');
  await ben.press('Lock the phone');
  await expect(ben.lockScreen).toHaveCount(0);
});

test('offers to fix a denied permission', async ({ couple: { ana } }) => {
  await ana.choose('Location', 'Denied');
  await openSetting(ana, 'Permissions');
  await expect(ana.find('group', 'Location')).toContainText('Denied');
  await ana.tap('Open settings');
  await ana.choose('Location', 'Allowed');
  await ana.press('Open Kissmile');
  await expect(ana.find('group', 'Location')).toContainText('Allowed');
});

test('covers the app and its open sheet until it is unlocked', async ({
  page,
  couple: { ana },
}) => {
  await ana.tap('Settings', 'link');
  await ana.tap('App lock', 'switch');
  await ana.tap('Add');
  await ana.choose('Face unlock', 'Rejects you');
  await ana.press('Lock the phone');
  await setClock(page, '2027-03-10T13:00');
  await ana.press('Open Kissmile');
  await ana.sees('Kissmile is locked');
  await expect(ana.app.getByRole('button')).toHaveText(['Unlock', 'Sign out']);

  await ana.choose('Face unlock', 'Knows you');
  await ana.tap('Unlock');
  await ana.sees('Ask or send');
});
