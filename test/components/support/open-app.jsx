import { createPickupTask } from '@kissmile/core';
import { App } from '@kissmile/mobile-app/app/App.jsx';
import { createKissmile } from '@kissmile/mobile-app/app/createKissmile.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStandInDevice } from '../../../dev/phone/device.js';
import { createPhone } from '../../../dev/phone/phone.js';
import { SafeAreaProvider } from '../../../dev/preview/SafeAreaProvider.jsx';
import { createRecordingPushGateway } from '../../../dev/recording-push-gateway.js';
import { PICKUP } from '../../support/rides.js';

const NOON = '2027-03-10T12:00:00.000Z';
const LOCALE = {
  languageTags: ['en-GB'],
  region: 'GB',
  timeZone: 'UTC',
  uses24hourClock: true,
  firstWeekday: 1,
};
const ME = {
  user: {
    id: 'ben',
    nickname: 'Ben',
    gender: 'male',
    coinBalance: 1234,
    partnerCanViewCycle: true,
    timeZone: 'UTC',
    locale: 'en-GB',
  },
  partner: { id: 'ana', nickname: 'Ana', coinBalance: 1 },
  couple: { id: 'us', pairedAt: '2027-03-01T09:00:00.000Z', petNames: {}, carEmoji: {} },
};

export const anasRide = (changes) =>
  createPickupTask({
    ...PICKUP,
    id: 'ride',
    coupleId: 'us',
    requesterId: 'ana',
    helperId: 'ben',
    createdAt: NOON,
    seenAt: NOON,
    ...changes,
  });

export const settle = (action, durationMs = 1000) =>
  act(async () => {
    await action?.();
    await jest.advanceTimersByTimeAsync(durationMs);
  });

export async function tap(name, role = 'button') {
  await settle(() => fireEvent.press(screen.getByRole(role, { name })));
  await settle();
}

/**
 * Renders Ben's app with the phone's own components. Reads are answered, and writes stay queued.
 * `answerRead({ url, params })` may return a response that replaces the default one.
 */
export async function openApp({ tasks = [], answerRead, MapView = () => null } = {}) {
  jest.useFakeTimers({ now: Date.parse(NOON) });
  async function send({ method, url, params }) {
    if (url === '/me' || url === '/auth/verify')
      return { status: 200, data: { token: 't', ...ME } };
    if (method !== 'get') return new Promise(() => {});
    const response = answerRead?.({ url, params });
    if (response) return response;
    const items = params?.status === 'open' ? tasks : [];
    const task = tasks.find(({ id }) => url === `/tasks/${id}`);
    return { status: 200, data: task ?? { items, nextCursor: null } };
  }

  const phone = createPhone('push-token');
  const gateway = createRecordingPushGateway();
  const device = createStandInDevice(phone, {
    apiUrl: 'https://kissmile.test',
    disk: new Map(),
    locale: LOCALE,
    transport: { send, openSocket: () => null },
  });
  const kissmile = createKissmile({ ...device, SafeAreaProvider, MapView }, () => gateway);
  await kissmile.signIn({}, '');
  render(<App kissmile={kissmile} />);
  await settle();
  await settle();

  const { account } = kissmile.session.getState();
  const queued = () => account.outbox.store.getState().waiting.map(({ request }) => request.data);
  return { kissmile, account, phone, gateway, queued };
}
