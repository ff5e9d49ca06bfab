import type { RegisterReading } from '../../models/monitor/reading';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { MonitorServices } from '../BusServices';
import { ProfileReader } from '../monitor/ProfileReader';
import { Store } from '../Store';
import { waitForDelay } from '../timers';

/** Gives the list time to show its first rows. */
const START_DELAY_MS = 100;

/** Reads the rows of an import preview that are on the screen. Its readings reach no history, alarm or recording. */
export class PreviewPoller {
  /** Keyed by identity, so that a row that has changed never shows its previous value. */
  readonly readings = new Store<ReadonlyMap<RegisterDef, RegisterReading | undefined>>(new Map());
  private readonly registers = new Set<RegisterDef>();

  constructor(private readonly services: MonitorServices) {}

  /** Includes register in each cycle until the returned function is called. */
  addRegister(register: RegisterDef): () => void {
    this.registers.add(register);
    return () => this.registers.delete(register);
  }

  /** Polls with profile's slave ID and options until signal aborts, which clears the readings. */
  async pollRegisters(profile: Profile, signal: AbortSignal): Promise<void> {
    const { clock } = this.services;
    const reader = new ProfileReader(this.services, profile);
    signal.addEventListener('abort', () => this.readings.setState(new Map()));
    await waitForDelay(clock, START_DELAY_MS, signal);
    while (!signal.aborted) {
      const registers = [...this.registers];
      reader.setProfile({ ...profile, registers });
      const readings = await reader.readRegisters(registers, signal);
      if (!signal.aborted) {
        this.readings.setState(
          new Map(registers.map((register) => [register, readings.get(register.id)])),
        );
      }
      await waitForDelay(clock, profile.pollMs, signal);
    }
  }
}
