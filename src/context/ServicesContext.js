import {createContext, use} from 'react';

export const ServicesContext = createContext(null);

/** What the entry point handed in. src/device/index.js lists it. */
export const useServices = () => use(ServicesContext);
