import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createKissmile } from '@kissmile/mobile-app/app/createKissmile.js';
import { meQuery } from '@kissmile/mobile-app/features/profile/services/index.js';
import {
  endedTasksQuery,
  openTasksQuery,
  createRequestWrite,
  takeStep,
  applyUnsentTaskWrites,
} from '@kissmile/mobile-app/features/tasks/services/index.js';
import { itemsOf } from '@kissmile/mobile-app/services/pages.js';
import { QueryObserver } from '@tanstack/react-query';
import { getAdapter } from 'axios';
import { WebSocket } from 'ws';
import { createStandInDevice } from '../../dev/phone/device.js';
import { createPhone } from '../../dev/phone/phone.js';
import { eventually } from './eventually.js';
import { PICKUP } from './rides.js';
import { clock } from './stack.js';

const OVER_HTTP = {
  send: (config) => getAdapter('http')({ ...config, proxy: false }),
  openSocket: (url) => new WebSocket(url),
};

/** The real app without its screens on a pretend phone, with what a person can do and see. */
export function headlessPhone(
  stack,
  { transport = OVER_HTTP, disk = new Map(), timeZone = 'UTC' } = {},
) {
  const locale = { languageTags: ['en-GB'], region: 'GB', timeZone, uses24hourClock: true };
  const hardware = createPhone(randomUUID());
  let kissmile;
  let home;
  const account = () => kissmile.session.getState().account;
  const outbox = () => account().outbox.store.getState();
  const me = () => home.me.getCurrentResult().data;

  // Only queries that a screen watches are refetched.
  function openHome() {
    const { api, cache } = account();
    home = {
      me: new QueryObserver(cache.client, meQuery(api)),
      tasks: new QueryObserver(cache.client, openTasksQuery(api)),
    };
    Object.values(home).forEach((observer) => observer.subscribe(() => {}));
  }

  return {
    ...hardware,
    disk,
    locale,
    account,
    outbox,
    me,
    app: () => kissmile,
    tasks: () => applyUnsentTaskWrites(home.tasks.getCurrentResult().data ?? [], outbox().waiting),
    refusals: () => outbox().refused.map(({ refusal }) => refusal.message),
    banners: () => hardware.state.tray.map(({ body }) => body),
    history: async () =>
      itemsOf(await account().cache.client.fetchInfiniteQuery(endedTasksQuery(account().api))),

    async launch() {
      const device = createStandInDevice(hardware, { apiUrl: stack.url, transport, disk, locale });
      kissmile = createKissmile(device);
      if ((await kissmile.start()) && hardware.state.isAppInFront) openHome();
    },

    async signIn({ email }) {
      await kissmile.publicApi.post('/auth/code', { email });
      await kissmile.signIn({ email }, stack.catchers.codeSentTo(email));
      openHome();
      await account().sync();
    },

    async ask(note = '') {
      const write = createRequestWrite(me(), { ...PICKUP, note }, { text: note });
      await account().outbox.add(write);
      return applyUnsentTaskWrites([], [write])[0];
    },

    async step(task, action, extra) {
      await takeStep(account(), task, me().user.id, { action, ...extra });
      await account().recorder.resume();
    },

    drive(fixes) {
      clock.set(fixes.at(-1).t);
      return hardware.moveThrough(fixes);
    },

    allSent: () => eventually(() => assert.deepEqual(outbox().waiting, [])),
  };
}

/** A phone on which `person` has signed in, until the test `t` ends. */
export async function phoneOf(t, stack, person, options) {
  const phone = headlessPhone(stack, options);
  t.after(phone.killApp);
  await phone.launch();
  await phone.signIn(person);
  return phone;
}
