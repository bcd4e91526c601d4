import { whileDisabled } from './dom.js';
import { fixesBetweenPins, fixesInFile, playDrive } from './drive.js';

export function connectPhoneControls({ phone, controls, runApp, killApp }) {
  const drive = (findFixes) =>
    whileDisabled(controls.driving, async () => {
      const report = (text) => (controls.progress.value = text);
      try {
        report('Setting off');
        await playDrive(phone, await findFixes(), report);
      } catch ({ message }) {
        report(message);
      }
      controls.recording.value = '';
    });

  function changeCity({ target }) {
    const [timeZone, languageTag] = target.value.split(' ');
    const { isAppInFront } = phone.state;
    // On a phone, these settings change while the app is in the background.
    phone.set({ city: timeZone ? { timeZone, languageTag } : null, isAppInFront: false });
    phone.set({ isAppInFront });
  }

  controls.city.onchange = changeCity;
  controls.network.onchange = ({ target }) => phone.set({ network: target.value });
  controls.locationAccess.onchange = ({ target }) => phone.set({ locationAccess: target.value });
  controls.screenLock.onchange = ({ target }) => phone.set({ screenLock: target.value });
  controls.fontScale.onchange = ({ target }) => phone.set({ fontScale: Number(target.value) });
  controls.allowsNotifications.onchange = ({ target }) =>
    phone.set({ allowsNotifications: target.checked });
  controls.allowsCamera.onchange = ({ target }) => phone.set({ allowsCamera: target.checked });
  controls.drive.onclick = () => drive(() => fixesBetweenPins(phone.state.mapPins));
  controls.recording.onchange = ({ target }) => drive(() => fixesInFile(target.files[0]));
  controls.lock.onclick = () => phone.set({ isAppInFront: false });
  controls.kill.onclick = killApp;
  controls.openLink.onclick = () => phone.openLink(prompt('Link', 'kissmile://settings') ?? '');
  controls.wake.onclick = () => whileDisabled(controls.wake, () => runApp().then(phone.wakeApp));
}
