import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../context/KissmileContext.jsx';

/** Calls `action` for each new `subject`: at once, or when the app comes out of the background. */
export function useWhenPresent(subject, action) {
  const { appState } = useDevice();
  const act = useEffectEvent(action);
  useEffect(() => {
    if (!subject) return;
    if (appState.isActive()) act();
    else return appState.onChange((isActive) => isActive && act());
  }, [subject, appState]);
}
