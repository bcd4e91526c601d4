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

test('the form names what is wrong, keeps the text, and queues only once it is right', async () => {
  const { queued } = await openApp();
  await tap('Ask for a pick-up');
  const note = screen.getByLabelText('Note (optional)');
  fireEvent.changeText(note, '💖'.repeat(1001));
  await tap('Ask Ana');
  expect(screen.getAllByText('Pin this on the map, or use your location.')).toHaveLength(2);
  expect(screen.getByText('Please keep this to 1,000 characters.')).toBeOnTheScreen();
  expect(note).toHaveDisplayValue('💖'.repeat(1001));
  expect(queued()).toEqual([]);

  await tap('Use my location as the pick-up point');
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
