import { fromTemplate, whileDisabled } from './dom.js';
import { askServer, clock } from './server.js';

const SIX_HOURS_MS = 6 * 60 * 60 * 1000;
const dateAndTime = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'medium' });

function nextTenPastEleven() {
  const time = new Date(clock.now());
  if (time.setHours(23, 10, 0, 0) < clock.now()) time.setDate(time.getDate() + 1);
  return time;
}

async function signInWithMailedCode({ phone, runApp }, email) {
  phone.set({ isAppInFront: true });
  const kissmile = await runApp();
  await kissmile.signOut();
  await kissmile.publicApi.post('/auth/code', { email });
  const { code } = await askServer(`code?${new URLSearchParams({ to: email })}`);
  await kissmile.signIn({ email }, code);
}

async function signInSampleCouple(handsets) {
  const { timeZone } = dateAndTime.resolvedOptions();
  const { emails } = await askServer('sample-couple', { timeZone });
  await Promise.all(handsets.map((handset, index) => signInWithMailedCode(handset, emails[index])));
}

function moveToCities(handsets, cityNames) {
  for (const [index, { controls }] of handsets.entries()) {
    [...controls.city.options].find(({ text }) => text === cityNames[index]).selected = true;
    controls.city.dispatchEvent(new Event('change'));
  }
}

export function connectWorldControls(handsets, serverEvents) {
  const controls = document.forms.world.elements;
  controls.sampleCouple.onclick = () =>
    whileDisabled(controls.sampleCouple, () =>
      signInSampleCouple(handsets).catch(({ message }) => alert(message)),
    );
  controls.distantCouple.onclick = () => {
    moveToCities(handsets, ['Paris', 'Taipei']);
    controls.sampleCouple.click();
  };
  controls.toNight.onclick = () => clock.moveTo(nextTenPastEleven());
  controls.skipHours.onclick = () => clock.moveTo(clock.now() + SIX_HOURS_MS);
  controls.setClock.onclick = () =>
    controls.targetTime.reportValidity() && clock.moveTo(new Date(controls.targetTime.value));
  controls.realTime.onclick = () => clock.moveTo(Date.now());
  controls.fault.onchange = ({ target }) => askServer('fault', { kind: target.value || null });
  setInterval(() => (controls.time.value = dateAndTime.format(clock.now())), 250);

  serverEvents.addEventListener('state', ({ data }) => {
    const { fault, messages } = JSON.parse(data);
    const rows = messages.map(({ to, text }) =>
      fromTemplate('message', { b: to, span: text.split('\n')[0] }),
    );
    controls.fault.value = fault ?? '';
    document.getElementById('messages').replaceChildren(...rows.reverse());
  });
}
