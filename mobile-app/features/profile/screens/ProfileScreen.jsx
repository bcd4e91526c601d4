import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Screen, TopBar } from '../../../components/index.js';
import { SignOutButton } from '../../auth/index.js';
import { useMe } from '../components/MeProvider.jsx';
import { ProfileFields } from '../components/ProfileFields.jsx';
import { useProfileForm } from '../hooks/useProfileForm.js';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { user } = useMe();
  const form = useProfileForm(t('profile.saved'));
  return (
    <Screen hasFloatingBar header={<TopBar title={t('navigation.Profile')} />}>
      <ListRow icon={UserRound} title={user.nickname} subtitle={user.authId} />
      <ProfileFields form={form} />
      <Button title={t('common.save')} disabled={!form.isChanged} onPress={form.submit} />
      <SignOutButton />
    </Screen>
  );
}
