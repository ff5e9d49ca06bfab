import type { CoreServices } from '../CoreServices';
import { Poller } from './Poller';
import { RegisterWriter } from './RegisterWriter';

export interface MonitorServices {
  poller: Poller;
  registerWriter: RegisterWriter;
}

export function createMonitorServices(dependencies: CoreServices): MonitorServices {
  const poller = new Poller(dependencies);
  return { poller, registerWriter: new RegisterWriter(dependencies, poller) };
}
