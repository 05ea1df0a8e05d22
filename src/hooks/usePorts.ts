import { createContext, useContext } from 'react';
import type { AppPorts } from '../services/ports';

export const PortsContext = createContext<AppPorts | null>(null);

export function usePorts(): AppPorts {
  const ports = useContext(PortsContext);
  if (!ports) throw new Error('usePorts was called outside PortsContext');
  return ports;
}
