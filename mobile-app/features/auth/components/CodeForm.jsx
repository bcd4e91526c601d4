import { CODE_LENGTH, readCode } from '@kissmile/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, TextField } from '../../../components/index.js';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useSendCode } from '../hooks/useSignIn.js';
import { FormHead } from './FormHead.jsx';

const isComplete = (code) => readCode(code).length === CODE_LENGTH;

export function CodeForm({ address, submitLabel, verifyCode, onBack }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const verifying = useMutation({ mutationFn: (typedCode) => verifyCode(address, typedCode) });
  const resending = useSendCode();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const showFailure = { onError: ({ message }) => setError(message) };
  useEffect(() => system.onBackButton(onBack), [system, onBack]);

  function submit(typed) {
    const isBeingChecked = verifying.isPending && verifying.variables === readCode(typed);
    if (!isComplete(typed)) setError(t('signIn.codeIncomplete'));
    else if (!isBeingChecked) verifying.mutate(readCode(typed), showFailure);
  }

  function change(typed) {
    setCode(typed);
    setError(null);
    if (isComplete(typed) && readCode(typed) !== readCode(code)) submit(typed);
  }

  function resend() {
    change('');
    resending.mutate(address, showFailure);
  }

  return (
    <>
      <FormHead
        title={t('signIn.codeTitle')}
        intro={t('signIn.codeIntro', { address: address.email ?? address.phone })}
      />
      <TextField
        isCode
        autoFocus
        label={t('signIn.codeLabel')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={error}
        hint={resending.isSuccess && t('signIn.resent')}
        onChangeText={change}
        onSubmitEditing={() => submit(code)}
      />
      <Button title={submitLabel} busy={verifying.isPending} onPress={() => submit(code)} />
      <Row wraps style={styles.links}>
        <Button small variant="plain" title={t('signIn.changeAddress')} onPress={onBack} />
        <Button
          small
          variant="plain"
          title={t('signIn.resend')}
          busy={resending.isPending}
          onPress={resend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between' },
});
