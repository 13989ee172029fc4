import { createContext, useContext } from 'react';

export const AppContext = createContext(null);

/** Returns the object that `createAppContext` built: services, store, server clock and ticker. */
export const useAppContext = () => useContext(AppContext);

export const useServices = () => useAppContext().services;
