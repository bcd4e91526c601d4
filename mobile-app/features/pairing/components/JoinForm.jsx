import { CODE_LENGTH, readCode } from '@kissmile/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, TextField } from '../../../components/index.js';
import { usePair } from '../hooks/usePairing.js';

// A chat app copies the whole shared message, which ends in the code.
const ENDS_IN_CODE = /^\S+(?:\s+\S+){3,}\s+([A-Z\d]{6})\s*$/;

export function JoinForm() {
  const { t } = useTranslation();
  const pairing = usePair();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);

  function change(text) {
    setTyped(ENDS_IN_CODE.exec(text)?.[1] ?? text);
    setError(null);
  }

  function submit() {
    const code = readCode(typed);
    if (code.length !== CODE_LENGTH) setError(t('pairing.incomplete'));
    else if (!pairing.isPending)
      pairing.mutate(code, { onError: ({ message }) => setError(message) });
  }

  return (
    <Card>
      <TextField
        isCode
        label={t('pairing.theirCode')}
        placeholder={'·'.repeat(CODE_LENGTH)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        error={error}
        onChangeText={change}
        onSubmitEditing={submit}
      />
      <Button title={t('pairing.submit')} busy={pairing.isPending} onPress={submit} />
    </Card>
  );
}
