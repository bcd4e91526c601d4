import { expect, test } from './support/fixtures.js';
import {
  acceptAndStart,
  codeSentTo,
  enterInviteCode,
  fillPickup,
  inviteCodeOf,
  openSetting,
  signUp,
} from './support/journeys.js';

test('signs in by SMS with a number and code typed as people do', async ({ page, ana }) => {
  await ana.tap('Phone', 'radio');
  await ana.type('Phone number', '07400-123 456');
  await ana.tap('Send my code');
  const code = await codeSentTo(page, '+447400123456');
  await ana.type('Sign-in code', code === '000000' ? '111111' : '000000');
  await ana.sees(/That code is not right/);
  await ana.tap('Go back');
  await ana.tap('I already have a code');
  await ana.type('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await ana.sees('A little about you');
});

test('says when an invite code has expired', async ({ page, ana, ben }) => {
  await signUp(page, ana, 'Ana');
  await signUp(page, ben, 'Ben');
  const code = await inviteCodeOf(ben);
  await page.evaluate(() => window.desk.clock.moveTo(Date.parse('2027-03-11T13:00+01:00')));
  await enterInviteCode(ana, code.toLowerCase());
  await ana.sees('Code expired, ask for a new one');
});

test('shows a new nickname on both phones, as text', async ({ couple: { ana, ben } }) => {
  const nickname = '<b>{{name}} $t(common.back)';
  await openSetting(ana, /^Profile/);
  await ana.type('Nickname', nickname);
  await ana.tap('Save changes');
  await ben.sees(nickname);
  await ben.tap('Add');
  await ben.sees(`Send ${nickname} a little nudge`);
});

test('asks before signing out with unsent writes', async ({ couple: { ana } }) => {
  await ana.choose('Network', 'Airplane mode');
  await fillPickup(ana);
  await ana.tap('Ask Ben');
  await ana.tap('Open menu');
  await ana.tap('Sign out');
  await ana.sees(/One change has not been sent yet/);
  await ana.tap('Sign out anyway');
  await ana.sees('Welcome');
});

test('the sample couple has a history and a ride to drive', async ({
  page,
  ana: maya,
  ben: theo,
}) => {
  await page.getByRole('button', { name: 'Sign in a sample couple' }).click();
  await maya.tap('History', 'link');
  await expect(maya.find('button', /^(Your pick-up|Pick up Theo)/)).toHaveCount(6);

  await theo.tap(/^Pick up Maya/);
  await acceptAndStart(theo);
  await theo.sees('Sharing your location with Maya');
  await theo.press('Between the pins');
  await theo.driveEnds();
  await theo.sees('3.6 km');
});
