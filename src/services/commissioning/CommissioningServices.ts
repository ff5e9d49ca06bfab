import type { MonitorServices } from '../BusServices';
import type { Poller } from '../monitor/Poller';
import type { RegisterWriter } from '../writes/RegisterWriter';
import { LinkChanger } from './LinkChanger';
import { SnapshotLoader } from './SnapshotLoader';
import { SnapshotSaver } from './SnapshotSaver';

export interface CommissioningServices {
  snapshotSaver: SnapshotSaver;
  snapshotLoader: SnapshotLoader;
  linkChanger: LinkChanger;
}

export function createCommissioningServices(
  services: MonitorServices & { registerWriter: RegisterWriter; poller: Poller },
): CommissioningServices {
  const { registerWriter, poller } = services;
  const linkChanger = new LinkChanger(services, registerWriter, poller);
  return {
    snapshotSaver: new SnapshotSaver(services),
    snapshotLoader: new SnapshotLoader(services, registerWriter, linkChanger),
    linkChanger,
  };
}
