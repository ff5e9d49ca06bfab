import type { Settings } from '../../models/settings';
import type { BusServices } from '../BusServices';

export class TrafficLog {
  private infoLines: string[] = [];
  private logLimit = Infinity;

  constructor({ connection }: BusServices) {
    connection.on('info', (text) => this.addInfo(text));
  }

  applySettings({ logLimit }: Pick<Settings, 'logLimit'>): void {
    this.logLimit = logLimit;
  }

  addInfo(text: string): void {
    this.infoLines = [...this.infoLines, text].slice(-this.logLimit);
  }
}
