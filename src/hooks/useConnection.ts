import { useServices } from '../context/ServicesContext';
import type { ConnectionState } from '../models/connection/connectionState';
import { useStore } from './useStore';

export function useConnection(): ConnectionState {
  return useStore(useServices().connection);
}
