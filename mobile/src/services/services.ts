import { createContext, use } from 'react';

import type { Billing } from './billing';

/** The dependencies that an entry point passes to the app. */
export interface Services {
  apiUrl: string;
  /** Null in a build that takes no purchases. */
  billing: Billing | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a DataProvider ancestor.');
  return services;
}
