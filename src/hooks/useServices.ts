import { createContext } from 'react';
import type { Services } from '#/services/services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | undefined>(undefined);

export const useServices = () => useRequiredContext(ServicesContext);
