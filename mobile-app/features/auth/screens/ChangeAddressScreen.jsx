import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '../../../components/index.js';
import { useAccount } from '../../../context/AccountContext.jsx';
import { useDevice } from '../../../context/KissmileContext.jsx';
import { useGoBack } from '../../../hooks/useGoBack.js';
import { ME_KEY } from '../../profile/services/index.js';
import { AddressVerification } from '../components/AddressVerification.jsx';

export function ChangeAddressScreen() {
  const { t } = useTranslation();
  const { snackbar } = useDevice();
  const { api, cache } = useAccount();
  const goBack = useGoBack();
  const [previousAuthId] = useState(() => cache.client.getQueryData(ME_KEY).user.authId);

  async function changeAddress(address, code) {
    const me = await api.request({
      method: 'PUT',
      url: '/auth/address',
      data: { ...address, code },
    });
    if (me.user.authId === previousAuthId) throw new Error(t('changeAddress.unchanged'));
    await cache.put(ME_KEY, me);
    snackbar.show(t('changeAddress.changed', { address: me.user.authId }));
    goBack();
  }

  return (
    <Screen header={<TopBar goesBack title={t('navigation.ChangeAddress')} />}>
      <AddressVerification
        title={t('changeAddress.title')}
        intro={t('changeAddress.intro')}
        submitLabel={t('changeAddress.submit')}
        verifyCode={changeAddress}
      />
    </Screen>
  );
}
