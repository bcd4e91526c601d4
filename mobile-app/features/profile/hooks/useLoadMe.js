import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useAccount, useWaitingWritesOfKind } from '../../../context/AccountContext.jsx';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { createProfilesQuery, profileWrite, applyUnsentAccountWrites } from '../services/index.js';

/** Loads the account for `MeProvider`, and keeps the server's copy of the phone's zone current. */
export function useLoadMe() {
  const { api, outbox } = useAccount();
  const { timeZone, languageTag: locale } = useLocale();
  const query = useQuery(createProfilesQuery(api));
  // Narrowed, or every route point would render the whole app again.
  const unsent = useWaitingWritesOfKind('profile.');
  const me = useMemo(
    () => query.data && applyUnsentAccountWrites(query.data, unsent),
    [query.data, unsent],
  );

  const reportZone = useEffectEvent(() => {
    if (me.user.timeZone !== timeZone || me.user.locale !== locale)
      outbox.add(profileWrite({ timeZone, locale }, { isQuiet: true }));
  });
  // Only when this phone's zone changes: two phones of one person would otherwise take turns for ever.
  const isLoaded = Boolean(me);
  useEffect(() => {
    if (isLoaded) reportZone();
  }, [isLoaded, timeZone, locale]);

  return { query, me };
}
