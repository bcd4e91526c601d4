import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, PageIntro, Screen } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { SignOutButton } from '../../auth/index.js';

export function LockScreen() {
  const { t } = useTranslation();
  const { appLock } = useAccount();
  const { system } = useDevice();
  // Android's Back button would otherwise navigate the hidden screens.
  useEffect(() => system.onBackButton(system.exitApp), [system]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen isCentered>
        <PageIntro icon={LockKeyhole} title={t('appLock.title')} body={t('appLock.body')} />
        <Button title={t('appLock.unlock')} onPress={appLock.unlockApp} />
        <SignOutButton />
      </Screen>
    </View>
  );
}
