import { i18n } from '@kissmile/mobile-app/i18n/index.js';
import { codeSentTo } from './journeys.js';

/** Adds steps to `phone` that name controls by their message keys in `language`. */
export function localizePhone(phone, language) {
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

async function* visitTasks({ t, tapKey, tapText, goBack, closeSheet, openScreen }, theo) {
  yield 'Home';
  await tapKey('navigation.menu');
  yield 'Drawer';
  await tapKey('navigation.Home');
  await tapKey('navigation.add');
  yield 'Add';
  await closeSheet();
  await tapKey('navigation.PickupForm');
  await tapText('Roxy Cinema');
  yield 'New pick-up';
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

  await theo.tapText('The office');
  for (const key of ['pickup.accept', 'pickup.start', 'pickup.startConfirm'])
    await theo.tapKey(key);
  await theo.sees(theo.t('recording.precise', { name: 'Maya' }));
  await theo.drive(
    [0, 1, 2].map((index) => ({ t: index * 10_000, lat: 45 + index / 500, lng: 10, accuracyM: 8 })),
  );
  await tapText('The office');
  yield 'Ride';
  await theo.tapKey('pickup.complete');
  await theo.sees(theo.t('rewards.earnedByMe'));
  yield 'Completed ride';
  await goBack();
  for (const routeName of ['History', 'Activity', 'Achievements', 'Theme', 'WishList']) {
    await openScreen(routeName);
    yield routeName;
  }
  await tapText('Coffee beans');
  yield 'Wish item';
  await closeSheet();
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
  await openScreen('Calendar');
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

async function* visitSettings({ t, tapKey, tapText, goBack, closeSheet, openScreen }) {
  await openScreen('Settings');
  yield 'Settings';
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
    'DeleteAccount',
  ]) {
    await tapText(t(`navigation.${routeName}`));
    yield routeName;
    await goBack();
  }
  await tapKey('navigation.Unpair');
  yield 'Unpair';
  await tapKey('unpair.action', 'button', { name: 'Theo' });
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
  yield 'Profile setup';
}

/** Takes the sample couple's Maya through every screen, and yields its name while it is shown. */
export async function* visitAllScreens(page, maya, theo) {
  await maya.sees(maya.t('shopping.forPartner', { name: 'Theo' }));
  yield* visitTasks(maya, theo);
  yield* visitCardsAndCalendar(maya);
  yield* visitPeriodAndCoupons(maya);
  yield* visitSettings(maya);
  yield* visitSignIn(page, maya);
}

/** Returns the visible texts that are truncated, or that extend past the edge of the screen. */
export const findClippedTexts = (phone) =>
  phone.app
    .locator('[dir=auto]:visible:not(input, textarea, [aria-hidden=true] *, nav *)')
    .evaluateAll((elements) => {
      const isInHorizontalScroller = (element) =>
        Boolean(element) &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScroller(element.parentElement));
      function isClipped(element) {
        const isTruncated =
          element.scrollWidth > element.clientWidth ||
          element.scrollHeight > element.clientHeight + 8;
        const isPastEdge = element.getBoundingClientRect().right > window.innerWidth;
        return isTruncated || (isPastEdge && !isInHorizontalScroller(element));
      }
      return elements.filter(isClipped).map(({ textContent }) => textContent);
    });
