import { mountHandset } from './handset.js';
import { connectPhoneControls } from './phone-controls.js';
import { askServer, clock } from './server.js';
import { connectWorldControls } from './world-controls.js';

const { apiUrl, offsetMs } = await askServer('state');
clock.offsetMs = offsetMs;

const handsets = ['Left phone', 'Right phone'].map(mountHandset);
window.desk = {
  apiUrl,
  clock,
  phones: Object.fromEntries(handsets.map(({ name, phone }) => [name, phone])),
};

const serverEvents = new EventSource('/dev/events');
connectWorldControls(handsets, serverEvents);
for (const handset of handsets) {
  connectPhoneControls(handset);
  serverEvents.addEventListener('push', ({ data }) => handset.phone.receivePush(JSON.parse(data)));
  handset.runApp();
}
