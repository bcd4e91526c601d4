import { createContext, useContext } from 'react';

export const AppLockContext = createContext(false);

/** Whether the lock screen covers the calling component. */
export const useIsLocked = () => useContext(AppLockContext);
