import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useKissmile } from '../../../context/KissmileContext.jsx';

/** Asks first if signing out would lose anything. */
export function SignOutButton({ style }) {
  const { t } = useTranslation();
  const { signOut } = useKissmile();
  const { outbox, recorder } = useAccount();
  const [warning, setWarning] = useState(null);

  function press() {
    const { waiting, refused } = outbox.store.getState();
    const count = [...waiting, ...refused].filter(({ isQuiet }) => !isQuiet).length;
    if (count > 0) setWarning(t('signOut.unsent', { count }));
    else if (recorder.store.getState().ride) setWarning(t('signOut.recording'));
    else signOut();
  }

  return (
    <>
      <Button
        small
        variant="plain"
        icon={LogOut}
        title={t('signOut.action')}
        onPress={press}
        style={style}
      />
      {warning && (
        <ConfirmSheet
          title={t('signOut.title')}
          body={warning}
          confirmLabel={t('signOut.confirm')}
          keepLabel={t('signOut.stay')}
          onConfirm={signOut}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
