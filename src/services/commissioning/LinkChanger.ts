import { getLinkConfig } from '../../models/commissioning/deviceLink';
import {
  applySearchResult,
  createLinkChange,
  mayBeLaterDevice,
  setWriteStatus,
} from '../../models/commissioning/linkChange';
import { findProfileSlaveId, type LinkDraft } from '../../models/commissioning/linkDraft';
import type { LinkValue } from '../../models/commissioning/linkValues';
import type { TaskFailure } from '../../models/commissioning/taskFailure';
import { getWriteStatus } from '../../models/commissioning/writeStatus';
import { getBusConfig, hasBusConfig } from '../../models/connection/connectionState';
import { upsertById } from '../../models/lists/itemLists';
import { extractSlave } from '../../models/profiles/busLocation';
import type { DeviceLink, LinkChange, LinkRole } from '../../models/schema/linkChange';
import type { Profile } from '../../models/schema/profile';
import type { MonitorServices } from '../BusServices';
import { restoreConfig, restoreConfigOnClose } from '../connection/restoreConfig';
import type { Poller } from '../monitor/Poller';
import { Store } from '../Store';
import type { RegisterWriter } from '../writes/RegisterWriter';
import { DeviceLocator } from './DeviceLocator';
import { findPreconditionFailure } from './linkPreconditions';
import { TaskRunner } from './TaskRunner';

export const LINK_STEPS = ['reading', 'checking', 'writing', 'searching'] as const;

interface LinkRequest extends Omit<LinkDraft, 'newSettings'> {
  /** In the order of LINK_ROLES. */
  values: LinkValue[];
}

interface LinkOutcome {
  /** The record in savedData.linkChanges; null if the task ended before its first write. */
  changeId: string | null;
  failure: TaskFailure | null;
}

interface ChangerState {
  status: 'idle' | 'running';
  step: (typeof LINK_STEPS)[number];
  /** Where the latest request went. */
  link: DeviceLink | null;
  /** The record that is being written. Its saved result is interrupted until the final search ends. */
  runningChangeId: string | null;
  /** The outcome of the latest task that has ended. */
  outcome: LinkOutcome | null;
}

const IDLE_STATE: ChangerState = {
  status: 'idle',
  step: 'reading',
  link: null,
  runningChangeId: null,
  outcome: null,
};

/**
 * Changes a device's slave ID and serial settings, following the device from write to write. It
 * stops polling, and leaves the adapter at the settings that it had.
 */
export class LinkChanger {
  private readonly store = new Store(IDLE_STATE);
  private readonly runner: TaskRunner;
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  constructor(
    private readonly services: MonitorServices,
    private readonly writer: RegisterWriter,
    private readonly poller: Poller,
  ) {
    this.runner = new TaskRunner(services);
  }

  changeLink(profile: Profile, request: LinkRequest): Promise<LinkOutcome> {
    const { profileSlaveId, slaveId, values } = request;
    const locator = this.createLocator(profile, profileSlaveId, values);
    const oldLink = { ...getBusConfig(this.services.connection.getState()), slaveId };
    return this.runTask(profile, async () => {
      const location = await locator.readDevice(oldLink);
      const change = createLinkChange(locator.device, location, values, {
        ts: this.services.clock.getEpochMs(),
        profileSlaveId,
        isOverBle: this.isOverBle(),
      });
      const pendingValues = values.filter((_, index) => change.writes[index].status !== 'written');
      this.store.updateState({ step: 'checking' });
      const preconditionFailure = await findPreconditionFailure(locator, change, location, {
        pendingValues,
        previousChange: request.previousChange,
        listedChanges: this.services.savedData.linkChanges.getState(),
        createListedLocator: (listedChange) => this.createListedLocator(listedChange, profile),
      });
      const failure = this.runner.findStopFailure() ?? preconditionFailure;
      return failure
        ? { changeId: null, failure }
        : { changeId: change.id, failure: await this.writeValues(locator, change, pendingValues) };
    });
  }

  /** Looks for the device of an earlier change, and updates its record. It only reads. */
  recheckChange(profile: Profile, change: LinkChange): Promise<LinkOutcome> {
    const locator = this.createListedLocator(change, profile);
    return this.runTask(profile, async () => {
      if (!this.canReachLinks(change)) {
        void this.runner.stop('otherConnection');
      }
      await this.saveSearchResult(locator, change);
      return { changeId: change.id, failure: this.runner.findStopFailure() };
    });
  }

  /** Resolves once the adapter has its settings back. */
  stop(): Promise<void> {
    return this.runner.stop();
  }

  clearChanges(): void {
    this.services.savedData.linkChanges.setState([]);
  }

  private async runTask(
    profile: Profile,
    runSteps: () => Promise<LinkOutcome>,
  ): Promise<LinkOutcome> {
    if (this.runner.isRunning()) {
      return { changeId: null, failure: { cause: 'stopped', reason: 'aborted' } };
    }
    const { connection, requestQueue } = this.services;
    const previous = connection.getState();
    const unsubscribe = restoreConfigOnClose(connection, previous);
    this.poller.stop();
    this.store.updateState({ status: 'running' });
    const completion = this.runner.runTask(profile, async () => {
      const outcome = await runSteps();
      await restoreConfig(connection, previous);
      unsubscribe();
      this.store.setState({ ...IDLE_STATE, outcome });
      return outcome;
    });
    requestQueue.deferLocksUntil(completion);
    return completion;
  }

  private isOverBle(): boolean {
    return this.services.connection.getState().transport === 'ble';
  }

  /** A record made over BLE lacks the serial settings, and over BLE only the current config can be tried. */
  private canReachLinks({ isOverBle, oldLink }: LinkChange): boolean {
    return this.isOverBle()
      ? isOverBle && hasBusConfig(this.services.connection.getState(), oldLink)
      : !isOverBle;
  }

  private createLocator(
    profile: Profile,
    profileSlaveId: number,
    items: { role: LinkRole }[],
  ): DeviceLocator {
    const device = extractSlave(profile, profileSlaveId);
    const roles = items.map(({ role }) => role);
    return new DeviceLocator(this.runner, device, roles, (link) =>
      this.store.updateState({ link }),
    );
  }

  /** fallbackProfile describes the device if the profile of change has been deleted. */
  private createListedLocator(change: LinkChange, fallbackProfile: Profile): DeviceLocator {
    const profiles = this.services.savedData.profiles.getState();
    const profile = profiles.find(({ id }) => id === change.profileId) ?? fallbackProfile;
    return this.createLocator(profile, findProfileSlaveId(profile, change), change.writes);
  }

  /** Sends each write to where the device last answered, until one fails or the device is not found. */
  private async writeValues(
    locator: DeviceLocator,
    initialChange: LinkChange,
    values: LinkValue[],
  ): Promise<TaskFailure | null> {
    let change = initialChange;
    let failure: TaskFailure | null = null;
    const createDeviceProfile = ({ slaveId }: DeviceLink): Profile => ({
      ...locator.device,
      slaveId,
    });
    const locateDevice = async (): Promise<Profile | null> => {
      const location = await locator.locateDevice(change);
      change = { ...change, foundLink: location?.link ?? null };
      return location && createDeviceProfile(location.link);
    };

    this.store.updateState({ step: 'writing', runningChangeId: change.id });
    for (const { role, register, valueText } of values) {
      const link = change.foundLink;
      if (link === null || failure !== null) {
        break;
      }
      await this.runner.setConfig(getLinkConfig(link));
      // Saved first, so that a record exists if the process ends before the result is known.
      change = setWriteStatus(change, role, 'unconfirmed');
      this.saveChange({ ...change, foundLink: null });
      const write = await this.writer.writeRegister(
        createDeviceProfile(link),
        register,
        valueText,
        this.runner.signal,
        locateDevice,
      );
      const status = getWriteStatus(write);
      change = setWriteStatus(change, role, status);
      this.saveChange({ ...change, foundLink: null });
      failure = status === 'written' ? null : { cause: 'writeFailed', register, write };
    }
    // The search can show that a write without an acknowledgement did take effect.
    const { writes } = await this.saveSearchResult(locator, change);
    return (
      this.runner.findStopFailure() ??
      (writes.every(({ status }) => status === 'written') ? null : failure)
    );
  }

  /** A search that was stopped proves nothing, so it leaves the record as it is. */
  private async saveSearchResult(locator: DeviceLocator, change: LinkChange): Promise<LinkChange> {
    this.store.updateState({ step: 'searching' });
    const location = await locator.locateDevice(change);
    const changes = this.services.savedData.linkChanges.getState();
    if (location && mayBeLaterDevice(change, changes, locator.device, location)) {
      void this.runner.stop('ambiguousDevice');
    }
    if (this.runner.signal.aborted) {
      return change;
    }
    const searchedChange = applySearchResult(change, locator.device, location);
    this.saveChange(searchedChange);
    return searchedChange;
  }

  private saveChange(change: LinkChange): void {
    const { linkChanges } = this.services.savedData;
    linkChanges.setState(upsertById(linkChanges.getState(), change));
  }
}
