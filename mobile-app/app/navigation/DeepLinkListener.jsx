import { useEffect } from 'react';
import { useDevice } from '../../context/KissmileContext.jsx';
import { MAIN_ROUTES } from './mainRoutes.js';

const LINKABLE_ROUTE_NAMES = [...Object.keys(MAIN_ROUTES), 'Export', 'Privacy'];

/** Returns 'WishList' for "kissmile://wish-list", and undefined for an unknown link. */
function findRouteName(url) {
  const path = /^kissmile:\/*([a-z-]+)/.exec(url.toLowerCase())?.[1].replaceAll('-', '');
  return LINKABLE_ROUTE_NAMES.find((name) => name.toLowerCase() === path);
}

export function DeepLinkListener({ navigation }) {
  const { system } = useDevice();
  useEffect(
    () =>
      system.onLinkOpened((url) => {
        const name = findRouteName(url);
        if (navigation.getRootState()?.routeNames.includes(name)) navigation.navigate(name);
      }),
    [system, navigation],
  );
  return null;
}
