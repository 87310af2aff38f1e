import { createContext, useContext } from 'react';

export const WideLayoutContext = createContext(false);

/** True in the web version's tablet and desktop layout, whose site header has the controls of the screens' headers. */
export function useIsWideLayout(): boolean {
  return useContext(WideLayoutContext);
}
