import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Button, Choices, TextField } from '../../../components/index.js';
import { useChannels, useSendCode } from '../hooks/useSignIn.js';
import { FormHead } from './FormHead.jsx';

const INPUTS = {
  email: { icon: Mail, inputMode: 'email', autoComplete: 'email' },
  phone: { icon: Smartphone, inputMode: 'tel', autoComplete: 'tel' },
};

export function AddressForm({ title, intro, typed, address, onChange, onSent }) {
  const { t } = useTranslation();
  const channels = useChannels();
  const sending = useSendCode();
  const { channel } = typed;

  function change(changes) {
    if (sending.isError) sending.reset();
    onChange(changes);
  }

  function submit() {
    if (!sending.isPending) sending.mutate(address, { onSuccess: () => onSent(address) });
  }

  return (
    <>
      <FormHead title={title} intro={intro} />
      {channels.length > 1 && (
        <Choices
          hidesLabel
          label={t('signIn.channel')}
          options={channels}
          labelOf={(option) => t(`signIn.${option}.tab`)}
          value={channel}
          onChange={(option) => change({ channel: option })}
        />
      )}
      <TextField
        key={channel}
        {...INPUTS[channel]}
        label={t(`signIn.${channel}.label`)}
        placeholder={t(`signIn.${channel}.placeholder`)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={typed[channel]}
        error={sending.error?.message}
        onChangeText={(text) => change({ [channel]: text })}
        onSubmitEditing={submit}
      />
      <Button title={t('signIn.sendCode')} busy={sending.isPending} onPress={submit} />
      {address[channel] !== '' && (
        <Button
          small
          variant="plain"
          title={t('signIn.haveCode')}
          onPress={() => onSent(address)}
        />
      )}
    </>
  );
}
