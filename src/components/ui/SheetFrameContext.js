import { createContext } from 'react';

/** How a sheet's content tells the frame round it about itself. */
export const SheetFrameContext = createContext({
  setIsDirty() {},
  setIsScrollable() {},
});
