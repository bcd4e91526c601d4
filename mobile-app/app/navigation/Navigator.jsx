import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { usePrefetchInfiniteQuery, usePrefetchQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../context/AccountContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { EventFormScreen, EventScreen } from '../../features/calendar/index.js';
import { CardFormScreen, CardScreen } from '../../features/cards/index.js';
import { createCardListQuery } from '../../features/cards/services/index.js';
import { createItemCategoriesQuery } from '../../features/item-categories/services/index.js';
import { NotificationLink } from '../../features/notifications/index.js';
import { createCoinsQuery } from '../../features/rewards/services/index.js';
import { PickupFormScreen, ShoppingFormScreen, TaskScreen } from '../../features/tasks/index.js';
import { createDoneWishQuery } from '../../features/wish-list/services/index.js';
import { DrawerMenu } from './DrawerMenu.jsx';
import { FloatingBar } from './FloatingBar.jsx';
import { MAIN_ROUTES } from './mainRoutes.js';

const Drawer = createDrawerNavigator();

/** Loads the lists that Home does not show, so that their first visit works with no signal. */
function useOfflinePrefetch() {
  const { api } = useAccount();
  usePrefetchQuery(createItemCategoriesQuery(api));
  usePrefetchInfiniteQuery(createDoneWishQuery(api));
  usePrefetchInfiniteQuery(createCoinsQuery(api));
  usePrefetchInfiniteQuery(createCardListQuery(api, 'sent'));
}

export function Navigator() {
  useOfflinePrefetch();
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={() => setIsReady(true)}>
      <Drawer.Navigator
        backBehavior="fullHistory"
        drawerContent={(drawer) => <DrawerMenu {...drawer} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: styles.drawer,
          overlayColor: colors.scrim,
        }}
      >
        <Drawer.Group screenLayout={underFloatingBar}>
          {Object.entries(MAIN_ROUTES).map(([name, { component }]) => (
            <Drawer.Screen key={name} name={name} component={component} />
          ))}
        </Drawer.Group>
        <Drawer.Group screenLayout={freshEachVisit} screenOptions={{ swipeEnabled: false }}>
          <Drawer.Screen name="Task" component={TaskScreen} />
          <Drawer.Screen name="PickupForm" component={PickupFormScreen} />
          <Drawer.Screen name="ShoppingForm" component={ShoppingFormScreen} />
          <Drawer.Screen name="Card" component={CardScreen} />
          <Drawer.Screen name="CardForm" component={CardFormScreen} />
          <Drawer.Screen name="Event" component={EventScreen} />
          <Drawer.Screen name="EventForm" component={EventFormScreen} />
        </Drawer.Group>
      </Drawer.Navigator>
      {isReady && <NotificationLink navigation={navigation} />}
    </NavigationContainer>
  );
}

const underFloatingBar = ({ children, route }) => (
  <>
    {children}
    <FloatingBar current={route.name} />
  </>
);

// A drawer keeps its screens mounted, which would carry one task's state over to the next.
const freshEachVisit = ({ children, route }) => (
  <WhileFocused key={route.params?.id}>{children}</WhileFocused>
);

const WhileFocused = ({ children }) => useIsFocused() && children;

const styles = StyleSheet.create({
  drawer: { width: 280 },
});
