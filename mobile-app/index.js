// First, because uuid needs the global that it installs.
import 'react-native-get-random-values';
import { launch } from './app/launch.jsx';
import { device } from './device/index.js';

launch(device);
