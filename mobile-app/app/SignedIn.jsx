import { QueryStatus, Screen } from '../components/index.js';
import { ThemeProvider } from '../context/ThemeContext.jsx';
import { SignOutButton } from '../features/auth/index.js';
import { PairingScreen } from '../features/pairing/index.js';
import { MeProvider, ProfileSetupScreen, useLoadMe } from '../features/profile/index.js';
import { Navigator } from './navigation/Navigator.jsx';
import { useTellRefusals } from './useTellRefusals.js';

/** Leads through profile and pairing. The rest of the app exists only once both are done. */
export function SignedIn() {
  const { query, me } = useLoadMe();
  useTellRefusals();

  if (!me) {
    return (
      <Screen footer={<SignOutButton />}>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  return (
    <MeProvider me={me}>
      <ThemeProvider themeColor={me.couple?.themeColor}>{stageOf(me)}</ThemeProvider>
    </MeProvider>
  );
}

function stageOf({ user, couple }) {
  if (!user.nickname || !user.gender) return <ProfileSetupScreen />;
  return couple ? <Navigator /> : <PairingScreen />;
}
