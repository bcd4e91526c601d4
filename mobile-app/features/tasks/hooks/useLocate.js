import { SECOND_MS } from '@kissmile/core';
import { useMutation } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/KissmileContext.jsx';

// Indoors a phone may search for ever.
const GIVE_UP_MS = 15 * SECOND_MS;

/** Finds the phone's position on request. `problem` says why it was not found, or only roughly. */
export function useLocate(onFound) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const { mutate, data, isError, isPending, reset } = useMutation({
    async mutationFn() {
      const access = await location.requestAccess();
      if (access === 'denied' || access === 'off') return { access };
      const { lat, lng } = await pTimeout(location.currentFix(), { milliseconds: GIVE_UP_MS });
      return { access, position: { lat, lng } };
    },
  });
  const outcome = isError ? 'failed' : (data?.access ?? 'precise');

  return {
    isPending,
    reset,
    problem: outcome !== 'precise' && t(`pickupForm.notLocated.${outcome}`),
    locate: () => mutate(undefined, { onSuccess: ({ position }) => position && onFound(position) }),
  };
}
