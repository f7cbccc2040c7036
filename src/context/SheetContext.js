import {createContext} from 'react';

/** 'opening' and then 'open' inside a sheet; null anywhere else. */
export const SheetContext = createContext(null);
