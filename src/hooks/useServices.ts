import { createContext, use, type ComponentType } from 'react';

import type { Billing } from '@/billing/types';

export type Services = {
  billing: Billing;
  /** Extra controls that the entry point shows on the paywall. */
  PaywallControls?: ComponentType;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}
