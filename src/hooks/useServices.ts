import { createContext } from 'react';
import type { Services } from '../services/services';
import { useProvided } from './useProvided';

export const ServicesContext = createContext<Services | undefined>(undefined);

export const useServices = () => useProvided(ServicesContext);
