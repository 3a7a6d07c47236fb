import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** What `createServices` built. */
export function useServices() {
  return useContext(ServicesContext);
}
