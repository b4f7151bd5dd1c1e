import {createContext, useContext} from 'react';
import {createFormat, type Format} from '../utils/format';

export const FormatContext = createContext(createFormat('en', 'kmh'));

/** Figures in the user's language and speed unit. */
export const useFormat = (): Format => useContext(FormatContext);
