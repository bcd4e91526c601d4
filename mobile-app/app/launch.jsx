import { registerRootComponent } from 'expo';
import { App } from './App.jsx';
import { createKissmile } from './createKissmile.js';

/** Starts Kissmile on a device. A launch in the background runs this too, and mounts nothing. */
export function launch(device) {
  const kissmile = createKissmile(device);
  kissmile.start();
  registerRootComponent(() => <App kissmile={kissmile} />);
  return kissmile;
}
