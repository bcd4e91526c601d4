import { readCode } from '@kissmile/core';
import { useMutation } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  PageIntro,
  Screen,
  TextField,
  TopBar,
} from '../../../components/index.js';
import { useKissmile } from '../../../context/KissmileContext.jsx';
import { ExportFirstButton } from '../components/ExportFirstButton.jsx';
import { FactList } from '../components/FactList.jsx';

const FACT_ICONS = { own: UserRound, created: Heart, partner: Unlink };

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<TopBar goesBack title={t('navigation.DeleteAccount')} />}
      footer={
        <Button
          variant="danger"
          title={t('deleteAccount.action')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <PageIntro
        icon={Trash2}
        tone="danger"
        title={t('deleteAccount.title')}
        body={t('deleteAccount.intro')}
      />
      <FactList
        tone="neutral"
        icons={FACT_ICONS}
        getText={(key) => t(`deleteAccount.facts.${key}`)}
      />
      <ExportFirstButton />
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}

function DeletionSheet({ onClose }) {
  const { t } = useTranslation();
  const { deleteAccount, device } = useKissmile();
  const [typedWord, setTypedWord] = useState('');
  const [error, setError] = useState(null);
  const word = t('deleteAccount.word');
  const mutation = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => device.snackbar.show(t('deleteAccount.deleted')),
    onError: ({ message }) => setError(message),
  });

  function changeWord(text) {
    setTypedWord(text);
    setError(null);
  }

  function submitForm() {
    if (readCode(typedWord) === word) mutation.mutate();
    else setError(t('deleteAccount.wordMissing', { word }));
  }

  return (
    <ConfirmSheet
      title={t('deleteAccount.confirmTitle')}
      body={t('deleteAccount.intro')}
      confirmLabel={t('deleteAccount.confirm')}
      keepLabel={t('deleteAccount.keep')}
      isBusy={mutation.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <TextField
        label={t('deleteAccount.wordLabel', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typedWord}
        error={error}
        onChangeText={changeWord}
      />
    </ConfirmSheet>
  );
}
