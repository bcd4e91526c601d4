import { expect, test } from './support/fixtures.js';
import { openHomeEntry, openSetting, pickDate, sendCard, setClock } from './support/journeys.js';

test('a draft survives the app being killed', async ({ couple: { ana } }) => {
  await openHomeEntry(ana, 'Mailbox');
  await ana.tap('Write');
  await ana.type('Message', 'Half a thought');
  await ana.tap('🌹', 'radio');
  await ana.press('Kill the app');
  await ana.press('Open Kissmile');

  await openHomeEntry(ana, 'Mailbox');
  await ana.tap('Write');
  await expect(ana.find('textbox', 'Message')).toHaveValue('Half a thought');
  await expect(ana.find('radio', '🌹')).toBeChecked();
});

test('a holiday draft is not sent for another occasion once its own has ended', async ({
  page,
  couple: { ana, ben },
}) => {
  await openSetting(ben, /^Profile/);
  await pickDate(ben, 'Birthday', '1994-02-18');
  await ben.tap('Save changes');
  await setClock(page, '2027-02-14T23:00');
  await openHomeEntry(ana, 'Mailbox');
  await ana.tap(/Write a holiday card/);
  await ana.type('Message', 'Be mine');

  await setClock(page, '2027-02-15T00:01');
  await expect(ana.find('radio', 'Ben’s birthday')).not.toBeChecked();
  await ana.tap('Send to Ben');
  await expect(ana.app.getByRole('alert')).toContainText('That occasion is over');
});

test('a card written offline arrives on reconnecting', async ({ couple: { ana, ben } }) => {
  await ana.choose('Network', 'Airplane mode');
  await sendCard(ana, 'Thank-you', 'From the tunnel');
  await ana.sees('Will send when online');
  await ana.choose('Network', 'Online');
  await expect(ben.find('button', 'Mailbox: 1')).toBeVisible();
});

test('opening a card offline clears the unread badge', async ({ couple: { ana, ben } }) => {
  await sendCard(ana, 'Thank-you', 'For everything');
  await ben.tap('Mailbox: 1');
  await ben.choose('Network', 'Airplane mode');
  await ben.tap(/^Thank-you card/);
  await ben.tap(/Tap to open/);
  await ben.sees('For everything');
  await ben.tap('Back');
  await expect(ben.find('tab', 'Inbox')).toBeVisible();
});

test('"Say thanks" starts a card about the finished favour', async ({ couple: { ana, ben } }) => {
  await openHomeEntry(ana, 'Shopping');
  await ana.type('Item', 'Oat milk');
  await ana.tap('Ask Ben');
  await ana.tap(/^Your request/);
  await ben.tap(/^Buy for Ana/);
  await ben.tap('Bought');
  await ana.tap('Say thanks');
  await expect(ana.find('textbox', 'Message')).toHaveValue(
    'Thank you for getting “Oat milk” for me.',
  );
});

test('the holiday prompt goes once its card is sent', async ({ page, couple: { ana } }) => {
  await setClock(page, '2027-02-14T12:00');
  await openHomeEntry(ana, 'Mailbox');
  await ana.tap(/Write a holiday card/);
  await ana.type('Message', 'Be mine');
  await ana.tap('Send to Ben');
  await expect(ana.find('button', /^Valentine’s card.*Delivered$/)).toBeVisible();
  await expect(ana.find('button', /Write a holiday card/)).toBeHidden();
});
