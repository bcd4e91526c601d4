import * as SplashScreen from 'expo-splash-screen';

SplashScreen.preventAutoHideAsync();

export const splash = { hide: () => SplashScreen.hide() };
