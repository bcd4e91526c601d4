import { createContext, useContext, useMemo } from 'react';
import { nameOf } from '../services/index.js';

const MeContext = createContext(null);

export function MeProvider({ me, children }) {
  const value = useMemo(
    () => ({
      ...me,
      myName: nameOf(me.user, me.couple),
      partnerName: nameOf(me.partner, me.couple),
    }),
    [me],
  );
  return <MeContext value={value}>{children}</MeContext>;
}

/** `{ user, partner, couple, myName, partnerName }`, with unsent profile changes applied. */
export const useMe = () => useContext(MeContext);
