import { createPhone } from '../phone/phone.js';
import { fromTemplate } from './dom.js';
import { clock } from './server.js';

const SHOWN_FOR_MS = 4000;

// Creating a formatter is slow, and the page shares its thread with both apps.
const clockFormatsByZone = {};

function formatClock(timeZone) {
  clockFormatsByZone[timeZone] ??= Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone });
  return clockFormatsByZone[timeZone].format(clock.now());
}

function showBriefly(place, node) {
  place.replaceChildren(node);
  setTimeout(() => node.remove(), SHOWN_FOR_MS);
}

function downloadFile(file) {
  const attributes = { href: URL.createObjectURL(file), download: file.name };
  Object.assign(document.createElement('a'), attributes).click();
}

/** Draws a phone: the app in a frame, under a status bar, lock screen, banners and snackbars. */
export function mountHandset(name) {
  const pushToken = (localStorage[`push token of ${name}`] ??= crypto.randomUUID());
  const phone = createPhone(pushToken, () => clock.now());
  const { state } = phone;
  const element = Object.assign(fromTemplate('phone'), { ariaLabel: name });
  const part = (selector) => element.querySelector(selector);
  const announced = new WeakSet();
  let runningApp = null;

  /** Resolves to the app, which it launches if need be. */
  const runApp = () =>
    (runningApp ??= new Promise((resolve) => {
      const frame = document.createElement('iframe');
      Object.assign(frame, { name, title: name, src: '/phone', inert: !state.isAppInFront });
      frame.onload = () => resolve(frame);
      part('.handset').prepend(frame);
    })).then(({ contentWindow }) => contentWindow.kissmile);

  function killApp() {
    phone.killApp();
    phone.set({ isAppInFront: false });
    part('iframe')?.remove();
    runningApp = null;
  }

  const buttonFor = (notification) =>
    Object.assign(
      fromTemplate('notification', { b: notification.title, span: notification.body }),
      {
        onclick: () => phone.tap(notification),
      },
    );

  function drawTray() {
    part('.tray').replaceChildren(...state.tray.map(buttonFor).reverse());
    part('.banner').replaceChildren();
    for (const notification of state.tray) {
      if (state.isAppInFront && !announced.has(notification))
        showBriefly(part('.banner'), buttonFor(notification));
      announced.add(notification);
    }
  }

  function drawStatus() {
    for (const time of element.querySelectorAll('time'))
      time.textContent = formatClock(state.city?.timeZone);
    const signs = [state.isRecording && 'GPS', state.network === 'airplane' ? 'Airplane' : '5G'];
    part('.signs').textContent = signs.filter(Boolean).join(' · ');
    part('.lock-screen').hidden = state.isAppInFront;
    part('iframe')?.toggleAttribute('inert', !state.isAppInFront);
  }

  phone.onChange(({ tray, snackbars, isAppInFront, colorScheme, sharedFile }) => {
    if (colorScheme)
      part('.handset').style.colorScheme = colorScheme === 'system' ? '' : colorScheme;
    if (sharedFile) downloadFile(sharedFile);
    if (isAppInFront) runApp();
    if (tray) drawTray();
    if (snackbars) showBriefly(part('.snackbar'), new Text(snackbars.at(-1)));
    drawStatus();
  });
  part('.app-icon').onclick = () => phone.set({ isAppInFront: true });
  setInterval(drawStatus, 250);
  setInterval(() => phone.fireDueNotifications(clock.now()), 250);
  drawStatus();
  document.body.append(element);

  return { name, phone, controls: part('form').elements, runApp, killApp };
}
