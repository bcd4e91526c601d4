import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState, Screen } from '../components/index.js';
import { AccountProvider } from '../context/AccountContext.jsx';
import { FontScaleProvider } from '../context/FontScaleContext.jsx';
import { KissmileContext, useKissmile } from '../context/KissmileContext.jsx';
import { LocaleProvider } from '../context/LocaleContext.jsx';
import { ThemeProvider } from '../context/ThemeContext.jsx';
import { SignInScreen } from '../features/auth/index.js';
import { AccountErrorBoundary, MinimalErrorBoundary } from '../features/recovery/index.js';
import { createQueryClient } from '../services/queryCache.js';
import { useLinkSubscription } from './navigation/DeepLinkListener.jsx';
import { SignedIn } from './SignedIn.jsx';

export function App({ kissmile }) {
  const { SafeAreaProvider, splash, system } = kissmile.device;
  const { status, account } = useStore(kissmile.session);
  const [hasFonts, fontError] = useFonts({
    Caveat_500Medium,
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const isReady = (hasFonts || Boolean(fontError)) && status !== 'starting';

  useLinkSubscription(system);

  const colorScheme = useStore(kissmile.preferences.store, (state) => state.colorScheme);
  useEffect(() => {
    system.setColorScheme(colorScheme);
  }, [colorScheme, system]);

  useEffect(() => {
    if (isReady) splash.hide();
  }, [isReady, splash]);
  if (!isReady) return null;

  return (
    <KissmileContext value={kissmile}>
      <SafeAreaProvider>
        <LocaleProvider>
          <ThemeProvider>
            <StatusBar style={status === 'signedOut' ? 'light' : 'auto'} />
            <FontScaleProvider>
              <MinimalErrorBoundary>
                {status === 'signedOut' && <SignedOut />}
                {status === 'unreadable' && <Unreadable />}
                {account && (
                  <AccountProvider account={account}>
                    <AccountErrorBoundary>
                      <SignedIn />
                    </AccountErrorBoundary>
                  </AccountProvider>
                )}
              </MinimalErrorBoundary>
            </FontScaleProvider>
          </ThemeProvider>
        </LocaleProvider>
      </SafeAreaProvider>
    </KissmileContext>
  );
}

function SignedOut() {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      <SignInScreen />
    </QueryClientProvider>
  );
}

function Unreadable() {
  const { t } = useTranslation();
  const { start } = useKissmile();
  return (
    <Screen isCentered>
      <EmptyState
        icon={KeyRound}
        title={t('sync.unreadableTitle')}
        body={t('sync.unreadableBody')}
        actionLabel={t('common.tryAgain')}
        onAction={start}
      />
    </Screen>
  );
}
