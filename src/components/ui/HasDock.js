import { createContext } from 'react';

/** Whether the dock floats over the screen that asks. */
export const HasDock = createContext(false);
