import { QueryStatus, Screen } from '../components/index.js';
import { ThemeProvider } from '../context/ThemeContext.jsx';
import { AppLockBoundary } from '../features/app-lock/index.js';
import { SignOutButton } from '../features/auth/index.js';
import { MeProvider, ProfileSetupScreen, useLoadMe } from '../features/profile/index.js';
import { Navigator } from './navigation/Navigator.jsx';
import { useTellRefusals } from './useTellRefusals.js';

export function SignedIn() {
  const { query, me } = useLoadMe();
  return (
    <ThemeProvider themeColor={me?.couple?.themeColor}>
      <AppLockBoundary>
        <AccountScreens query={query} me={me} />
      </AppLockBoundary>
    </ThemeProvider>
  );
}

function AccountScreens({ query, me }) {
  useTellRefusals();

  if (!me) {
    return (
      <Screen footer={<SignOutButton />}>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  const hasProfile = me.user.nickname && me.user.gender;
  return (
    <MeProvider me={me}>
      {/* The key discards every screen's state when the couple changes. */}
      {hasProfile ? <Navigator key={me.couple?.id ?? 'unpaired'} /> : <ProfileSetupScreen />}
    </MeProvider>
  );
}
