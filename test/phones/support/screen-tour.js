import { i18n } from '@kissmile/mobile-app/i18n/index.js';
import { expect } from '@playwright/test';
import { codeSentTo } from './journeys.js';

const UNCELEBRATED_MEDAL = {
  code: 'rainmaker',
  coins: 30,
  progress: 10,
  goal: 10,
  unlockedAt: '2027-03-10T11:00:00.000Z',
};
const MALFORMED_COINS = { pages: [{ items: [null], nextCursor: null }], pageParams: [null] };

/** Adds steps to `phone` that name controls by their message keys in `language`. */
function localizePhone(phone, language) {
  const t = i18n.getFixedT(language);
  // The closed drawer, earlier in the page, repeats several labels.
  const tapText = (name, role = 'button') => phone.app.getByRole(role, { name }).last().click();
  const tapKey = (key, role = 'button', values) => phone.find(role, t(key, values)).last().click();

  async function openScreen(routeName) {
    await tapKey('navigation.menu');
    const name = t(`navigation.${routeName}`);
    await phone.app.getByRole('navigation').getByRole('button', { name, exact: true }).click();
  }
  return {
    ...phone,
    t,
    tapText,
    tapKey,
    openScreen,
    goBack: () => tapKey('common.back'),
    closeSheet: () => tapKey('common.close'),
  };
}

async function* visitRequests({ t, tapKey, tapText, goBack, closeSheet }) {
  yield 'Home';
  await tapKey('navigation.menu');
  yield 'Drawer';
  await tapKey('navigation.Home');
  await tapKey('navigation.add');
  yield 'Add';
  await closeSheet();
  await tapKey('navigation.PickupForm');
  await tapText('Roxy Cinema');
  await tapKey('pickupForm.times.custom', 'radio');
  yield 'New pick-up';
  await tapKey('common.reset');
  yield 'Reset';
  await closeSheet();
  await tapKey('places.save');
  yield 'Save a place';
  await closeSheet();
  await goBack();
  await tapKey('navigation.ShoppingForm');
  await tapText('Ibuprofen');
  yield 'New purchase';
  await goBack();
  await tapText(t('shopping.forPartner', { name: 'Theo' }));
  yield 'Purchase';
  await tapKey('shopping.decline.action');
  yield 'Decline';
  await closeSheet();
  await goBack();
}

async function* visitRideAsDriver({ t, sees, drive, tapKey, tapText }) {
  await tapText('The office');
  await tapKey('pickup.accept');
  await tapKey('pickup.start');
  yield 'Start';
  await tapKey('pickup.startConfirm');
  await sees(t('recording.precise', { name: 'Maya' }));
  await drive(
    [0, 1, 2].map((index) => ({ t: index * 10_000, lat: 45 + index / 500, lng: 10, accuracyM: 8 })),
  );
  yield 'Driving';
  await tapKey('pickup.complete');
  yield 'Complete early';
}

async function* visitRideAsPassenger({ t, sees, tapText, goBack }, driver) {
  await tapText('The office');
  yield 'Ride';
  await driver.tapKey('pickup.completeConfirm');
  await sees(t('rewards.earnedByPartner', { name: 'Theo' }));
  yield 'Completed ride';
  await goBack();
}

async function* visitLists({ t, sees, tap, type, tapKey, tapText, closeSheet, openScreen }) {
  for (const routeName of ['History', 'Activity', 'Achievements', 'Theme', 'WishList']) {
    await openScreen(routeName);
    yield routeName;
  }
  await type(t('wishList.addLabel'), 'Limes');
  await tapKey('wishList.add');
  await sees('Limes');
  yield 'New wish';
  await tapText('Coffee beans');
  yield 'Wish item';
  await closeSheet();
  await tap('Coffee beans', 'checkbox');
  await tapKey('wishList.done', 'tab');
  yield 'Done wishes';
}

async function* visitCardsAndCalendar({ t, type, tapKey, tapText, goBack, openScreen }) {
  await openScreen('Mailbox');
  yield 'Mailbox';
  await tapText(t('cards.names.bottle'));
  yield 'Sealed card';
  await tapText(t('cards.tapToOpen'));
  await tapKey('cards.reply');
  await type(t('cardForm.message'), '♥');
  await tapKey('cardForm.kinds.bottle', 'radio');
  yield 'New card';
  await goBack();
  yield 'Card';
  await goBack();
  await tapKey('mailbox.sent', 'tab');
  yield 'Sent cards';
  await openScreen('Calendar');
  await tapKey('pager.month.next');
  yield 'Month';
  await tapKey('calendar.agenda', 'tab');
  yield 'Agenda';
  await tapText('Dinner by the river');
  yield 'Event';
  await tapKey('eventForm.editTitle');
  await tapKey('eventForm.repeats.weekly', 'radio');
  yield 'Event form';
  await goBack();
  await goBack();
}

async function* visitPeriodAndCoupons({ t, tapKey, tapText, closeSheet, openScreen }) {
  await openScreen('Period');
  yield 'Period';
  await tapKey('cycle.logToday');
  await tapKey('cycle.symptoms.cramps', 'checkbox');
  yield 'Day';
  await closeSheet();
  await openScreen('Coupons');
  yield 'Coupons';
  await tapText('I do the dishes');
  yield 'Redeem';
  await closeSheet();
  await tapText(t('coupons.fromMe'), 'tab');
  await tapText(t('coupons.owedToPartner', { name: 'Theo' }));
  yield 'Owed coupon';
  await closeSheet();
  await tapText('lasagne');
  yield 'Coupon form';
  await closeSheet();
  await openScreen('Recap');
  await tapKey('pager.month.previous');
  yield 'Recap';
}

async function* visitPartnerLog({ goBack, openScreen }) {
  await goBack();
  await openScreen('Period');
  yield 'Partner’s log';
}

async function* visitSettings({ t, tapKey, tapText, goBack, closeSheet, openScreen }) {
  await openScreen('Settings');
  yield 'Settings';
  await tapText(t('settings.language'));
  yield 'Language';
  await closeSheet();
  await tapKey('signOut.everywhere');
  yield 'Sign out everywhere';
  await closeSheet();
  for (const routeName of [
    'Profile',
    'ChangeAddress',
    'NotificationSettings',
    'SavedPlaces',
    'Permissions',
    'Privacy',
    'Export',
  ]) {
    await tapText(t(`navigation.${routeName}`));
    yield routeName;
    await goBack();
  }
  await tapKey('navigation.DeleteAccount');
  yield 'DeleteAccount';
  await tapKey('deleteAccount.action');
  yield 'Confirm deletion';
  await closeSheet();
  await goBack();
}

async function* visitOverlays({ t, sees, choose, press, putCachedData, tapKey, openScreen }) {
  await tapKey('appLock.setting', 'switch');
  await choose('Face unlock', 'Rejects you');
  await press('Kill the app');
  await press('Open Kissmile');
  await sees(t('appLock.title'));
  yield 'Lock';
  await choose('Face unlock', 'Knows you');
  await tapKey('appLock.unlock');

  // A refetch would replace the cached data that the next steps depend on.
  await choose('Network', 'Airplane mode');
  await putCachedData(['rewards', 'medals'], [UNCELEBRATED_MEDAL]);
  await sees(t('rewards.medalUnlocked'));
  yield 'Medal';
  await tapKey('achievements.dismiss');
  await putCachedData(['rewards', 'coins'], MALFORMED_COINS);
  await openScreen('Achievements');
  await tapKey('recovery.reload');
  await sees(t('sync.unreachable'));
  yield 'Error';
  await choose('Network', 'Online');
  await tapKey('recovery.reload');
}

async function* visitUnpairing({ tapKey, openScreen }) {
  await openScreen('Settings');
  await tapKey('navigation.Unpair');
  yield 'Unpair';
  await tapKey('unpair.action', 'button', { name: 'Theo' });
  yield 'Confirm unpairing';
  await tapKey('unpair.confirm');
}

async function* visitSignIn(page, { t, sees, type, tapKey }) {
  await sees(t('pairing.myCode'));
  yield 'Pairing';
  await tapKey('navigation.Settings');
  await tapKey('signOut.action');
  const email = `${crypto.randomUUID().slice(0, 8)}@example.com`;
  await type(t('signIn.email.label'), email);
  yield 'Sign-in';
  await tapKey('signIn.sendCode');
  const code = await codeSentTo(page, email);
  yield 'Code';
  await type(t('signIn.codeLabel'), code);
  await sees(t('profile.setupTitle'));
  await tapKey('profile.continue');
  await sees(t('problems.required'));
  yield 'Profile setup';
}

/** Takes the sample couple through every screen, and yields `{ screenName, phone }` while it is shown. */
export async function* visitAllScreens(page, sampleCouple, language = 'en') {
  const maya = localizePhone(sampleCouple.maya, language);
  const theo = localizePhone(sampleCouple.theo, language);
  const visits = [
    [maya, visitRequests(maya)],
    [theo, visitRideAsDriver(theo)],
    [maya, visitRideAsPassenger(maya, theo)],
    [maya, visitLists(maya)],
    [maya, visitCardsAndCalendar(maya)],
    [maya, visitPeriodAndCoupons(maya)],
    [theo, visitPartnerLog(theo)],
    [maya, visitSettings(maya)],
    [maya, visitOverlays(maya)],
    [maya, visitUnpairing(maya)],
    [maya, visitSignIn(page, maya)],
  ];
  await maya.sees(maya.t('shopping.forPartner', { name: 'Theo' }));
  for (const [phone, screenNames] of visits) {
    for await (const screenName of screenNames) {
      await expect(phone.find('progressbar', phone.t('common.loading'))).toHaveCount(0);
      yield { screenName, phone };
    }
  }
}
