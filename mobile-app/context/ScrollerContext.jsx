import { createContext, useContext, useRef } from 'react';

const ScrollerContext = createContext(null);

/** Shares one ref between a main screen's scroll view or list, and the floating bar above it. */
export function ScrollerProvider({ children }) {
  const scrollerRef = useRef(null);
  return <ScrollerContext value={scrollerRef}>{children}</ScrollerContext>;
}

export const useScrollerRef = () => useContext(ScrollerContext);
