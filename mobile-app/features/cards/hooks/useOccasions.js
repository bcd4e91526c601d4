import { getOccasions, MINUTE_MS, parseOccasionId } from '@kissmile/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useEvents } from '../../calendar/index.js';
import { useMe } from '../../profile/index.js';

/** Returns `{ openOccasions, nextOccasion, formatOccasionName }` for the current time. */
export function useOccasions() {
  const { t } = useTranslation();
  const me = useMe();
  const { events } = useEvents();
  const { timeZone } = useLocale();
  const now = useNow(MINUTE_MS);
  const occasions = useMemo(
    () => getOccasions(me, events, now, timeZone),
    [me, events, now, timeZone],
  );

  function formatOccasionName({ id, title }) {
    const { kind, refId } = parseOccasionId(id);
    if (kind === 'event') return title;
    if (kind !== 'birthday') return t(`occasions.${kind}`);
    const key = refId === me.user.id ? 'occasions.ownBirthday' : 'occasions.partnerBirthday';
    return t(key, { name: me.partnerName });
  }

  return { ...occasions, formatOccasionName };
}
