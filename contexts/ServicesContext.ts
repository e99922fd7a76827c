import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { Services } from '@/platform/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
