import { MINUTE_MS } from '@kissmile/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { anasRide, openApp, settle, tap } from './support/open-app.jsx';

const ERROR_TITLE = 'Something went wrong';
const MALFORMED_COINS = { pages: [{ items: [null], nextCursor: null }], pageParams: [null] };

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

function throwDeviceError() {
  throw new Error('The device adapter failed');
}

async function openFailingRide() {
  const MapView = jest.fn(throwDeviceError);
  await openApp({ tasks: [anasRide()], MapView });
  await tap(/Pick up Ana/);
  expect(screen.getByText(ERROR_TITLE)).toBeVisible();
  return MapView;
}

async function openMalformedAchievements({ account, phone }) {
  await settle(() => account.cache.put(['rewards', 'coins'], MALFORMED_COINS));
  await settle(() => phone.openLink('kissmile://achievements'));
  expect(screen.getByText(ERROR_TITLE)).toBeVisible();
}

const corruptCachedAccount = ({ cache }) =>
  settle(() => cache.put(['me'], (me) => ({ ...me, couple: { ...me.couple, petNames: null } })));

async function lockApp({ account, phone }) {
  await settle(() => account.appLock.setEnabled(true));
  await settle(() => phone.set({ isAppInFront: false }));
  jest.setSystemTime(Date.now() + MINUTE_MS);
  await settle(() => phone.set({ screenLock: 'rejects', isAppInFront: true }));
}

test('a screen that throws offers the way to Home', async () => {
  await openFailingRide();
  await tap('Go to Home');
  expect(screen.getByText('Open tasks')).toBeVisible();
});

test('Try again renders the screen once it no longer throws', async () => {
  const MapView = await openFailingRide();
  MapView.mockReturnValue(null);
  await tap('Try again');
  expect(screen.getByText('Ana asks for a ride')).toBeVisible();
});

test('the floating bar works over a main screen that throws', async () => {
  await openMalformedAchievements(await openApp());
  await tap('Settings', 'link');
  expect(screen.getByText('App lock')).toBeVisible();
});

test('reloading replaces a malformed cached row', async () => {
  await openMalformedAchievements(await openApp());
  await tap('Try again');
  await tap('Reload my data');
  expect(screen.getByText('Coin history')).toBeVisible();
});

test('reloading keeps unsent writes and drafts', async () => {
  const app = await openApp();
  await settle(() => app.phone.openLink('kissmile://wish-list'));
  const input = screen.getByLabelText('Add an item');
  await settle(() => fireEvent.changeText(input, 'tea'));
  await settle(() => fireEvent(input, 'submitEditing'));
  await settle(() => fireEvent.changeText(input, 'cola'));

  await corruptCachedAccount(app.account);
  await tap('Reload my data');
  await settle(() => app.phone.openLink('kissmile://wish-list'));
  expect(app.queued()).toMatchObject([{ text: 'tea' }]);
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('cola');
});

test('reloading while offline discards no cached row', async () => {
  const app = await openApp({ tasks: [anasRide()] });
  await openMalformedAchievements(app);
  await settle(() => app.phone.set({ network: 'airplane' }));
  await tap('Reload my data');
  expect(screen.getByText(/^Kissmile cannot be reached/)).toBeVisible();
  await tap('Go to Home');
  expect(screen.getByText('Pick up Ana')).toBeOnTheScreen();
});

test('the app lock covers the error screen of a route', async () => {
  const app = await openApp();
  await openMalformedAchievements(app);
  await lockApp(app);
  expect(screen.getByText('Kissmile is locked')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Go to Home' })).toBeNull();
});

test('an error above the navigator leaves a locked app locked', async () => {
  const app = await openApp();
  await lockApp(app);
  await corruptCachedAccount(app.account);
  expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  expect(app.phone.state.isAppPreviewHidden).toBe(true);
  app.phone.set({ screenLock: 'accepts' });
  await tap('Unlock');
  expect(screen.getByText(ERROR_TITLE)).toBeVisible();
});

test('a lock screen that throws reveals nothing, and is shown again on retry', async () => {
  const app = await openApp();
  const onBackButton = jest.spyOn(app.kissmile.device.system, 'onBackButton');
  onBackButton.mockImplementation(throwDeviceError);
  await lockApp(app);
  expect(screen.queryByText('Open tasks', { includeHiddenElements: true })).toBeNull();

  onBackButton.mockRestore();
  await tap('Try again');
  expect(screen.getByText('Kissmile is locked')).toBeVisible();
  expect(screen.queryByText('Open tasks')).toBeNull();
});
