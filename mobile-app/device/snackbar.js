import { Keyboard } from 'react-native';
import { Snackbar } from 'react-native-snackbar';
import { FLOATING_BAR_SPACE, SHEET_CLOSING_MS } from '../constants/theme.js';

export const snackbar = {
  // A snackbar vanishes with a sheet that is still closing, and hides behind the keyboard.
  show(text) {
    Keyboard.dismiss();
    const options = {
      text,
      duration: Snackbar.LENGTH_LONG,
      numberOfLines: 4,
      marginBottom: FLOATING_BAR_SPACE,
    };
    setTimeout(() => Snackbar.show(options), SHEET_CLOSING_MS);
  },
};
