import {createContext} from 'react';

/** Seconds since Start. It changes often, so only the text that shows it reads it. */
export const ElapsedContext = createContext(0);
