import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const KissmileContext = createContext(null);

export const useKissmile = () => useContext(KissmileContext);

export const useDevice = () => useKissmile().device;

export const usePreference = (name) =>
  useStore(useKissmile().preferences.store, (preferences) => preferences[name]);

export const useIsOnline = () => useStore(useKissmile().connection, (state) => state.isOnline);
