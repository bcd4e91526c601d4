import { useEffect } from 'react';
import { create } from 'zustand';
import { MAIN_ROUTES } from './mainRoutes.js';

const LINKABLE_ROUTE_NAMES = [...Object.keys(MAIN_ROUTES), 'Export', 'Privacy'];

const usePendingLink = create(() => ({ url: null }));

/** For the root component, which Android mounts anew for each activity and its launch link. */
export function useLinkSubscription(system) {
  useEffect(() => system.onLinkOpened((url) => usePendingLink.setState({ url })), [system]);
}

/** Returns 'WishList' for "kissmile://wish-list", and undefined for an unknown link. */
function findRouteName(url) {
  const path = /^kissmile:\/*([a-z-]+)/.exec(url.toLowerCase())?.[1].replaceAll('-', '');
  return LINKABLE_ROUTE_NAMES.find((name) => name.toLowerCase() === path);
}

export function DeepLinkListener({ navigation }) {
  const { url } = usePendingLink();
  useEffect(() => {
    if (!url) return;
    usePendingLink.setState({ url: null });
    const name = findRouteName(url);
    if (navigation.getRootState().routeNames.includes(name)) navigation.navigate(name);
  }, [url, navigation]);
  return null;
}
