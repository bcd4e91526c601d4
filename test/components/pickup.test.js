import { fireEvent, screen } from '@testing-library/react-native';
import { anasRide, openApp, tap } from './support/open-app.jsx';

const STEPS = [
  'Accept',
  'Start',
  'Arrived at the destination',
  'Complete',
  'Decline',
  'Cancel ride',
  'Edit request',
];
const ROLES = { helper: {}, requester: { requesterId: 'ben', helperId: 'ana' } };

test.each([
  ['helper', 'requested', ['Accept', 'Decline']],
  ['helper', 'accepted', ['Start', 'Decline']],
  ['helper', 'in_progress', ['Arrived at the destination', 'Complete', 'Decline']],
  ['helper', 'arrived', ['Complete', 'Decline']],
  ['requester', 'requested', ['Cancel ride', 'Edit request']],
  ['requester', 'arrived', ['Cancel ride']],
])('the %s of a ride that is %s is offered %j', async (role, state, offered) => {
  await openApp({ tasks: [anasRide({ ...ROLES[role], state })] });
  await tap(/Pick up Ana|Your pick-up/);
  expect(STEPS.filter((name) => screen.queryByRole('button', { name }))).toEqual(offered);
});

test('a cancel stays on Home until it is sent', async () => {
  await openApp({ tasks: [anasRide(ROLES.requester)] });
  for (const name of [/Your pick-up/, 'Cancel ride', 'Yes, cancel it', 'Back']) await tap(name);
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('the requester is warned when a ride was accepted without her edit', async () => {
  await openApp({ tasks: [anasRide({ ...ROLES.requester, state: 'accepted', seenAt: null })] });
  expect(screen.getByText('Ana has not seen your change')).toBeOnTheScreen();
});

test('a phone that is not recording the ride can take it over', async () => {
  const ride = anasRide({ state: 'in_progress', startedAt: '2027-03-10T11:50:00.000Z' });
  const { phone, queued } = await openApp({ tasks: [ride] });
  await tap(/Pick up Ana/);
  await tap('Record from here');
  expect(queued()).toMatchObject([{ action: 'record' }]);
  expect(phone.state.isRecording).toBe(true);
});

test('the form names what is wrong, keeps the text, and queues only once it is right', async () => {
  const { phone, queued } = await openApp();
  await tap('Ask for a pick-up');
  const note = screen.getByLabelText('Note (optional)');
  fireEvent.changeText(note, '💖'.repeat(1001));
  await tap('Ask Ana');
  expect(screen.getAllByText('Pin this on the map, or use your location.')).toHaveLength(2);
  expect(screen.getByText('Please keep this to 1,000 characters.')).toBeOnTheScreen();
  expect(note).toHaveDisplayValue('💖'.repeat(1001));
  expect(queued()).toEqual([]);

  await tap('Use my location as the pick-up point');
  phone.state.position = { lat: 45.02, lng: 10 };
  await tap('Use my location as the destination');
  fireEvent.changeText(note, ` ${'💖'.repeat(1000)} `);
  await tap('Ask Ana');
  expect(queued()).toMatchObject([{ note: '💖'.repeat(1000), pickup: { lat: 45.01 } }]);
});

test('the form says why it cannot use the location', async () => {
  const { phone } = await openApp();
  phone.set({ locationAccess: 'off' });
  await tap('Ask for a pick-up');
  await tap('Use my location as the pick-up point');
  expect(screen.getByText('Location is switched off. Tap the map instead.')).toBeOnTheScreen();
});
