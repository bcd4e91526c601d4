import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollerProvider } from '../../context/ScrollerContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { NotificationLink } from '../../features/notifications/index.js';
import { PairingScreen } from '../../features/pairing/index.js';
import { useMe } from '../../features/profile/index.js';
import { ScreenErrorBoundary } from '../../features/recovery/index.js';
import { DeepLinkListener } from './DeepLinkListener.jsx';
import { COUPLE_DETAIL_SCREENS, SETTINGS_DETAIL_SCREENS } from './detailScreens.js';
import { DrawerMenu } from './DrawerMenu.jsx';
import { FloatingBar } from './FloatingBar.jsx';
import { MAIN_ROUTES } from './mainRoutes.js';
import { OfflinePrefetch } from './OfflinePrefetch.jsx';

const Drawer = createDrawerNavigator();

/** An unpaired user's navigator has no couple's screens, so no link or notification can open one. */
export function Navigator() {
  const { colors, isDark } = useTheme();
  const { couple } = useMe();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
  const detailScreens = { ...SETTINGS_DETAIL_SCREENS, ...(couple && COUPLE_DETAIL_SCREENS) };

  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={() => setIsReady(true)}>
      <Drawer.Navigator
        backBehavior="fullHistory"
        drawerContent={(drawer) =>
          couple && (
            <Deferred>
              <DrawerMenu {...drawer} />
            </Deferred>
          )
        }
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: styles.drawer,
          overlayColor: colors.scrim,
        }}
      >
        {couple ? (
          <Drawer.Group screenLayout={underFloatingBar}>
            {Object.entries(MAIN_ROUTES).map(([name, { component }]) => (
              <Drawer.Screen key={name} name={name} component={component} />
            ))}
          </Drawer.Group>
        ) : (
          <Drawer.Group screenLayout={withErrorBoundary} screenOptions={{ swipeEnabled: false }}>
            <Drawer.Screen name="Pairing" component={PairingScreen} />
            <Drawer.Screen name="Settings" component={MAIN_ROUTES.Settings.component} />
          </Drawer.Group>
        )}
        <Drawer.Group screenLayout={freshEachVisit} screenOptions={{ swipeEnabled: false }}>
          {Object.entries(detailScreens).map(([name, component]) => (
            <Drawer.Screen key={name} name={name} component={component} />
          ))}
        </Drawer.Group>
      </Drawer.Navigator>
      {couple && (
        <Deferred>
          <OfflinePrefetch />
        </Deferred>
      )}
      {isReady && <NotificationLink navigation={navigation} />}
      {isReady && <DeepLinkListener navigation={navigation} />}
    </NavigationContainer>
  );
}

/** Mounts `children` in a later render, so that they do not delay Home at launch. */
const Deferred = ({ children }) => useDeferredValue(true, false) && children;

const withErrorBoundary = ({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;

const underFloatingBar = ({ children, route }) => (
  <ScrollerProvider>
    <ScreenErrorBoundary hasFloatingBar>{children}</ScreenErrorBoundary>
    <FloatingBar current={route.name} />
  </ScrollerProvider>
);

// A drawer keeps its screens mounted, which would carry one task's state over to the next.
const freshEachVisit = ({ children, route }) => (
  <WhileFocused key={route.params?.id}>
    <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
  </WhileFocused>
);

const WhileFocused = ({ children }) => useIsFocused() && children;

const styles = StyleSheet.create({
  drawer: { width: 280 },
});
