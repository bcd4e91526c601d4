import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/index.js';
import { AppLockBoundary } from '../../app-lock/index.js';
import { SignOutButton } from '../../auth/index.js';
import { ErrorScreen } from '../screens/ErrorScreen.jsx';
import { ReloadButton } from './ReloadButton.jsx';

/** Confines a render error to one route, which is tried again at its next visit. */
export function ScreenErrorBoundary({ hasFloatingBar, children }) {
  const isFocused = useIsFocused();
  return (
    <ErrorBoundary
      resetKeys={[isFocused]}
      fallbackRender={(props) => <ScreenFallback hasFloatingBar={hasFloatingBar} {...props} />}
    >
      {children}
    </ErrorBoundary>
  );
}

function ScreenFallback({ hasFloatingBar, resetErrorBoundary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [firstRouteName] = navigation.getState().routeNames;
  return (
    <ErrorScreen hasFloatingBar={hasFloatingBar} onRetry={resetErrorBoundary}>
      <ReloadButton onReloaded={resetErrorBoundary} />
      {route.name !== firstRouteName && (
        <Button
          small
          variant="plain"
          title={t('recovery.goHome')}
          onPress={() => navigation.navigate(firstRouteName)}
        />
      )}
    </ErrorScreen>
  );
}

/** Catches a signed-in account's render errors outside its routes, such as a malformed `/me`. */
export function AccountErrorBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={AccountFallback}>{children}</ErrorBoundary>;
}

function AccountFallback({ resetErrorBoundary }) {
  // The error has unmounted the app's own `AppLockBoundary`. This one needs a boundary of its own,
  // because an error in a fallback's effect makes React mount that fallback again, endlessly.
  return (
    <MinimalErrorBoundary>
      <AppLockBoundary>
        <ErrorScreen onRetry={resetErrorBoundary}>
          <ReloadButton onReloaded={resetErrorBoundary} />
          <SignOutButton />
        </ErrorScreen>
      </AppLockBoundary>
    </MinimalErrorBoundary>
  );
}

/** Needs no account or navigator, so it can catch errors of the sign-in screen and the lock screen. */
export function MinimalErrorBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={MinimalFallback}>{children}</ErrorBoundary>;
}

function MinimalFallback({ resetErrorBoundary }) {
  return <ErrorScreen onRetry={resetErrorBoundary} />;
}
