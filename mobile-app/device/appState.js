import { AppState } from 'react-native';

export const appState = {
  isActive: () => AppState.currentState === 'active',

  onChange(listener) {
    // iOS is 'inactive' behind a permission prompt or Control Centre, which is not leaving.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },

  /** Unlike `onChange`, this also reports the iOS app switcher, before the app is left. */
  onFocusChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
