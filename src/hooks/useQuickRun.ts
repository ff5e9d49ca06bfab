import { useServices } from '../context/ServicesContext';
import type { QuickRun } from '../models/quick/quickRun';
import { useSnapshot } from './useStore';

/** Returns the active or finished run of one message. Other messages' runs cause no render. */
export function useQuickRun(messageId: string): QuickRun | undefined {
  const { quickMessageRunner } = useServices();
  return useSnapshot(quickMessageRunner.subscribe, () =>
    quickMessageRunner.getState().find(({ message }) => message.id === messageId),
  );
}
