import { BuilderSender } from '../bus/BuilderSender';
import type { CoreServices } from '../CoreServices';
import { QuickMessageRunner } from './QuickMessageRunner';

export interface QuickServices {
  builderSender: BuilderSender;
  quickMessageRunner: QuickMessageRunner;
}

export function createQuickServices(dependencies: CoreServices): QuickServices {
  return {
    builderSender: new BuilderSender(dependencies),
    quickMessageRunner: new QuickMessageRunner(dependencies),
  };
}
