import { screen } from '@testing-library/react-native';
import { anasRide, openApp, settle, tap } from './support/open-app.jsx';

const EMPTY = 'No tasks yet — ask for something';

test('Home shows both balances, the days together and the empty state', async () => {
  await openApp();
  for (const label of [
    'Ben: 1,234 kiss coins, Coupons',
    'Ana: 1 kiss coin',
    'days together: 10, Our month',
  ])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

test('the push token and a nudge go through the gateway', async () => {
  const { gateway, phone } = await openApp();
  await tap('Nudge');
  expect(gateway.registered).toEqual([{ token: 'push-token', platform: 'ios' }]);
  expect(gateway.sent).toEqual([{ userId: 'ana', payload: { kind: 'thinking_of_you' } }]);
  expect(phone.state.snackbars).toEqual(['Sent “Thinking of you” to Ana']);
});

test('a notification received twice shows once, and its tap opens the ride', async () => {
  const { gateway, phone } = await openApp({ tasks: [anasRide()] });
  const notification = { id: 'news', kind: 'pickup_requested', taskId: 'ride' };
  await settle(() => gateway.deliver(notification));
  await settle(() => gateway.deliver(notification));
  expect(phone.state.tray).toMatchObject([{ body: 'Ana asks for a pick-up' }]);

  await settle(() => phone.tap(phone.state.tray[0]));
  expect(screen.getByText('Ana asks for a ride')).toBeOnTheScreen();
});
