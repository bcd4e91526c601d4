import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ConfirmSheet, ErrorNotice, MenuRow, Text } from '../../../components/index.js';
import { useAccount, useOutbox, useUnsentCount } from '../../../context/AccountContext.jsx';
import { useKissmile } from '../../../context/KissmileContext.jsx';

/** Returns a sentence on what signing out now would lose, or null. */
function useSignOutWarning() {
  const { t } = useTranslation();
  const count = useUnsentCount();
  const isRecording = useStore(useAccount().recorder.store, ({ ride }) => Boolean(ride));
  const isViewingChangeUnsent = useOutbox(({ waiting }) =>
    waiting.some(({ request }) => request.data?.partnerCanViewCycle === false),
  );
  if (isViewingChangeUnsent)
    return `${t('signOut.unsent', { count })} ${t('signOut.logStaysShared')}`;
  if (count > 0) return t('signOut.unsent', { count });
  return isRecording ? t('signOut.recording') : null;
}

/** `requestSignOut` opens `confirmation` if signing out would lose anything. */
function useSignOut() {
  const { t } = useTranslation();
  const { signOut } = useKissmile();
  const currentWarning = useSignOutWarning();
  const [shownWarning, setShownWarning] = useState(null);

  return {
    requestSignOut: () => (currentWarning ? setShownWarning(currentWarning) : signOut()),
    confirmation: shownWarning && (
      <ConfirmSheet
        title={t('signOut.title')}
        body={shownWarning}
        confirmLabel={t('signOut.confirm')}
        keepLabel={t('signOut.stay')}
        onConfirm={signOut}
        onClose={() => setShownWarning(null)}
      />
    ),
  };
}

export function SignOutButton({ style }) {
  const { t } = useTranslation();
  const { requestSignOut, confirmation } = useSignOut();
  return (
    <>
      <Button
        small
        variant="plain"
        icon={LogOut}
        title={t('signOut.action')}
        onPress={requestSignOut}
        style={style}
      />
      {confirmation}
    </>
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  const { requestSignOut, confirmation } = useSignOut();
  return (
    <>
      <MenuRow
        icon={LogOut}
        label={t('signOut.action')}
        accessory={false}
        onPress={requestSignOut}
      />
      {confirmation}
    </>
  );
}

export function SignOutEverywhereRow() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MenuRow
        icon={Smartphone}
        label={t('signOut.everywhere')}
        accessory={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutEverywhereSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function SignOutEverywhereSheet({ onClose }) {
  const { t } = useTranslation();
  const warning = useSignOutWarning();
  const mutation = useMutation({ mutationFn: useKissmile().signOutEverywhere });
  return (
    <ConfirmSheet
      title={t('signOut.everywhereTitle')}
      body={t('signOut.everywhereBody')}
      confirmLabel={t('signOut.everywhereConfirm')}
      keepLabel={t('signOut.stay')}
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      {warning && <Text>{warning}</Text>}
      <ErrorNotice error={mutation.error} />
    </ConfirmSheet>
  );
}
