import type { RegisterDef } from '../../models/schema/register';
import type { Unsubscribe } from '../../platform/EventSource';

type DemandReason = 'visible' | 'recorded';

/** The registers that are on a screen or being recorded, which a source of readings may read first. */
export class RegisterDemand {
  private entries: { reason: DemandReason; profileId: string; registerIds: Set<string> }[] = [];

  /** Returns a function that withdraws these registers, and leaves those of other callers. */
  addRegisters(reason: DemandReason, profileId: string, registers: RegisterDef[]): Unsubscribe {
    const entry = { reason, profileId, registerIds: new Set(registers.map(({ id }) => id)) };
    this.entries.push(entry);
    return () => {
      this.entries = this.entries.filter((candidate) => candidate !== entry);
    };
  }

  hasRegister(reason: DemandReason, profileId: string, { id }: RegisterDef): boolean {
    return this.entries.some(
      (entry) =>
        entry.reason === reason && entry.profileId === profileId && entry.registerIds.has(id),
    );
  }
}
