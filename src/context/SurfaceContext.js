import {createContext, use} from 'react';
import {surfaces} from '../theme';

export const SurfaceContext = createContext('light');

/** The colours of the ground that a component is drawn on. */
export const useSurface = () => surfaces[use(SurfaceContext)];
