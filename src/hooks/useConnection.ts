import { useServices } from '../context/ServicesContext';
import type { ConnectionState } from '../services/connection/connectionState';
import { useStore } from './useStore';

export function useConnection(): ConnectionState {
  return useStore(useServices().connection);
}
