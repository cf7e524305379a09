import { createContext, use } from 'react';

import type { AppServices } from '@/services/core/appServices';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (services === null) throw new Error('useAppServices must be called inside AppProviders');
  return services;
}
