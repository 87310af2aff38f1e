import { createContext } from 'react';

/** True while the web version's site header shows the controls that a screen's own header otherwise has. */
export const HasSiteHeaderContext = createContext(false);
