import { useEffect, useEffectEvent } from 'react';
import { useIsLocked } from '../context/AppLockContext.jsx';
import { useDevice } from '../context/KissmileContext.jsx';

/** Calls `action` for each new `subject`, as soon as the app is in the foreground and unlocked. */
export function useWhenPresent(subject, action) {
  const { appState } = useDevice();
  const isLocked = useIsLocked();
  const runAction = useEffectEvent(action);
  useEffect(() => {
    if (!subject || isLocked) return;
    if (appState.isActive()) runAction();
    else return appState.onChange((isActive) => isActive && runAction());
  }, [subject, isLocked, appState]);
}
