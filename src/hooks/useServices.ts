import { createContext } from 'react';

import type { DeviceServices } from '../types/deviceServices.ts';
import { useRequiredContext } from './useRequiredContext.ts';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
