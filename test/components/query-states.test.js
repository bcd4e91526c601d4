import { fireEvent, screen } from '@testing-library/react-native';
import { anasRide, openApp, settle, tap } from './support/open-app.jsx';

const FAILED_RESPONSE = { status: 503, data: { code: 'busy', message: 'Try later' } };
const OUTDATED_NOTICE = 'This could not be refreshed and may be out of date.';
// Short, so that a call that hangs has not timed out by the last screen.
const NAVIGATION_MS = 20;

/** Each is opened by its `link`, or by a tap on its `notification`. */
const SCREENS = [
  { link: 'settings', button: 'Saved places', emptyText: 'No saved places yet' },
  { link: 'home', emptyText: 'No tasks yet — ask for something' },
  { link: 'wish-list', emptyText: 'Nothing wanted right now' },
  { link: 'mailbox', emptyText: 'No cards yet' },
  { link: 'calendar', emptyText: 'Nothing yet. Plan something' },
  { link: 'coupons', emptyText: 'No coupons yet' },
  { link: 'recap', emptyText: 'A quiet one' },
  { link: 'history', emptyText: 'No finished tasks yet' },
  { link: 'activity', emptyText: 'Nothing new yet' },
  { link: 'achievements', emptyText: 'No kiss coins yet' },
  { notification: { kind: 'cycle_reminder', refId: 'ben' }, emptyText: 'No period logged yet' },
  { notification: { kind: 'wish_done' }, emptyText: 'Nothing ticked off yet' },
  {
    notification: { kind: 'event_created', refId: 'event' },
    emptyText: 'This event is no longer on the calendar',
  },
  { notification: { kind: 'card_received', refId: 'card' } },
  { notification: { kind: 'pickup_requested', taskId: 'ride' } },
];

async function openScreen(phone, { link, notification, button }) {
  const navigate = () =>
    link ? phone.openLink(`kissmile://${link}`) : phone.tap({ data: notification });
  await settle(navigate, NAVIGATION_MS);
  // The screen has mounted by now, and its queries are answered.
  await settle(null, NAVIGATION_MS);
  if (button) await tap(button);
}

function listShownStates({ emptyText }) {
  const elementsByState = {
    loading: screen.queryByLabelText('Loading'),
    offline: screen.queryByText('You’re offline'),
    failed: screen.queryByText(FAILED_RESPONSE.data.message),
    empty: emptyText && screen.queryByText(emptyText),
  };
  return Object.keys(elementsByState).filter((state) => elementsByState[state]);
}

async function expectStateOnScreens(phone, state, targets) {
  for (const target of targets) {
    await openScreen(phone, target);
    expect({ ...target, states: listShownStates(target) }).toEqual({ ...target, states: [state] });
  }
}

test.each([
  ['loading', () => new Promise(() => {})],
  ['offline', () => Promise.reject(new Error('Network Error'))],
  ['failed', () => FAILED_RESPONSE],
])('every screen whose data is %s says so, and not that it is empty', async (state, answerRead) => {
  const { phone } = await openApp({ answerRead });
  await expectStateOnScreens(phone, state, SCREENS);
});

test('every list that the server reports as empty says so', async () => {
  const emptyRecap = { totals: { rides: 0, errands: 0, wishes: 0, cards: 0 }, buckets: [] };
  const { phone } = await openApp({
    answerRead: ({ url }) => url.startsWith('/recap') && { status: 200, data: emptyRecap },
  });
  await expectStateOnScreens(
    phone,
    'empty',
    SCREENS.filter(({ emptyText }) => emptyText),
  );
});

test.each([
  ['/redemptions', { link: 'coupons' }],
  ['/medals', { link: 'achievements' }],
  ['/routes/ride/points', { notification: { taskId: 'ride' } }],
])('a screen warns when only %s fails', async (failingUrl, target) => {
  const { phone } = await openApp({
    tasks: [anasRide({ state: 'in_progress', startedAt: '2027-03-10T11:50:00.000Z' })],
    answerRead: ({ url }) => url === failingUrl && FAILED_RESPONSE,
  });
  await openScreen(phone, target);
  expect(screen.getByText(OUTDATED_NOTICE)).toBeVisible();
});

describe('a next page that fails', () => {
  const answerNextPage = jest.fn();
  const reachListEnd = () => settle(() => fireEvent(screen.getByText('Pick up Ana'), 'endReached'));

  beforeEach(async () => {
    const firstPage = { items: [anasRide({ state: 'cancelled' })], nextCursor: 'next' };
    answerNextPage.mockReturnValue(FAILED_RESPONSE);
    await openApp({
      answerRead({ params }) {
        if (params?.cursor) return answerNextPage();
        return params?.status === 'ended' && { status: 200, data: firstPage };
      },
    });
    await tap('History', 'link');
    await reachListEnd();
  });

  test('is not requested again by scrolling', async () => {
    await reachListEnd();
    expect(answerNextPage).toHaveBeenCalledTimes(1);
  });

  test('is loaded by Try again', async () => {
    const items = [anasRide({ id: 'older', state: 'cancelled' })];
    answerNextPage.mockReturnValue({ status: 200, data: { items, nextCursor: null } });
    await tap('Try again');
    expect(screen.getAllByText('Pick up Ana')).toHaveLength(2);
  });
});
