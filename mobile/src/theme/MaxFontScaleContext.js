import { createContext } from 'react';

/** Limits how far the text inside its provider grows with the phone's text size. */
export const MaxFontScaleContext = createContext(Infinity);
