import type { CoreServices } from '../CoreServices';

export type QuickServices = object;

export function createQuickServices(_dependencies: CoreServices): QuickServices {
  return {};
}
