import { upsertById } from '../../models/lists/itemLists';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { SlaveValues } from '../../models/schema/slaveValues';
import type { SavedRegister, Snapshot } from '../../models/schema/snapshot';
import { loadSamples } from '../../models/slave/loadSamples';
import { SlaveMemory } from '../../models/slave/SlaveMemory';
import { applySnapshot, listMatchingSnapshots } from '../../models/slave/snapshotMatching';
import {
  collectStoredValues,
  loadStoredValues,
  markValueEntered,
} from '../../models/slave/storedValues';
import { applySampleChanges, type SampleChange } from '../../models/slave/valueChange';
import type { Platform } from '../../platform/Platform';
import type { ReadingFeed } from '../readings/ReadingFeed';
import {
  createItemsSetter,
  subscribeToDeletions,
  type SavedDataStores,
} from '../storage/savedDataStores';
import { ThrottledStore } from '../ThrottledStore';
import { DeferredCall } from '../timers';

/** A master can write many times a second, and a save can delay a response, so writes share one. */
const SAVE_DELAY_MS = 10_000;
/** A visible screen rebuilds a dropped memory, which is too slow to repeat for every reading. */
const REFRESH_DELAY_MS = 1000;

/** The values that the phone answers with, for each profile. They are saved once anything changes one. */
export class SlaveValueStore {
  /** Rises with every change of a value. */
  readonly revision: ThrottledStore<number>;

  private readonly memories = new Map<string, SlaveMemory>();
  private readonly unsavedIds = new Set<string>();
  private servedProfileId: string | null = null;
  private readonly deferredSave: DeferredCall;
  private readonly deferredRefresh: DeferredCall;
  private readonly setSavedLists: (lists: SlaveValues[]) => void;

  constructor(
    { clock, lifecycle }: Pick<Platform, 'clock' | 'lifecycle'>,
    private readonly savedData: SavedDataStores,
    private readonly feed: ReadingFeed,
  ) {
    this.revision = new ThrottledStore(clock, 0);
    const saveChanges = (): void => this.unsavedIds.forEach((id) => this.saveValues(id));
    this.deferredSave = new DeferredCall(clock, saveChanges);
    this.deferredRefresh = new DeferredCall(clock, () => this.notifyChange());
    lifecycle.on('background', saveChanges);
    this.setSavedLists = createItemsSetter(savedData.slaveValues, (...lists) =>
      this.mergeLoadedLists(...lists),
    );
    feed.on('readingsStored', () => this.dropInitialValues());
    savedData.snapshots.subscribe(() => this.dropInitialValues());
    subscribeToDeletions(savedData.profiles, (id) => this.deleteValues(id));
  }

  /** Builds the memory on first use, and again after an edit of the profile. */
  openMemory(shownProfile: Profile): SlaveMemory {
    // A hidden screen can still hold an earlier version of the profile.
    const profile =
      this.savedData.profiles.getState().find(({ id }) => id === shownProfile.id) ?? shownProfile;
    const previous = this.memories.get(profile.id);
    if (previous?.profile === profile) {
      return previous;
    }
    const memory: SlaveMemory = new SlaveMemory(profile, () => {
      if (this.memories.get(profile.id) === memory) {
        this.revision.changeState((revision) => revision + 1);
        this.scheduleSave(profile.id);
      }
    });
    const values = previous
      ? collectStoredValues(previous)
      : this.savedData.slaveValues.getState().find(({ id }) => id === profile.id)?.values;
    if (values) {
      loadStoredValues(memory, values);
    } else {
      this.loadInitialValues(memory);
    }
    this.memories.set(profile.id, memory);
    // Converting the saved values across several edits at once can give other words than memory has.
    if (previous && this.hasSavedValues(profile.id)) {
      this.scheduleSave(profile.id);
    }
    return memory;
  }

  /** Returns what Monitor last read from each register of profile, oldest first. */
  listLastReadings(profile: Profile): SampleChange[] {
    if (this.feed.getState().profileId !== profile.id) {
      return [];
    }
    return profile.registers
      .flatMap((register) => {
        const sample = this.feed.readings.getEntry(register.id).lastCompleteReading;
        return sample ? { register, sample } : [];
      })
      .sort((first, second) => first.sample.ts - second.sample.ts);
  }

  /** changes give register the value that the user entered. */
  setValue(profile: Profile, register: RegisterDef, changes: SampleChange[]): void {
    const memory = this.openMemory(profile);
    applySampleChanges(memory, changes);
    markValueEntered(memory, register);
    this.saveValues(profile.id);
  }

  loadLastReadings(profile: Profile): void {
    loadSamples(this.openMemory(profile), this.listLastReadings(profile));
    this.saveValues(profile.id);
  }

  /** Returns the values of snapshot that fit no register of profile. */
  loadSnapshot(profile: Profile, snapshot: Snapshot): SavedRegister[] {
    const skippedValues = applySnapshot(this.openMemory(profile), snapshot);
    this.saveValues(profile.id);
    return skippedValues;
  }

  /**
   * null means that the phone has stopped answering. The initial values become the saved ones at a
   * start, and a stop saves the master's last writes.
   */
  setServedProfile(profileId: string | null): void {
    const changedId = profileId ?? this.servedProfileId;
    const profile = this.savedData.profiles.getState().find(({ id }) => id === changedId);
    if (profile && profileId !== this.servedProfileId) {
      this.openMemory(profile);
      this.saveValues(profile.id);
    }
    this.servedProfileId = profileId;
  }

  /** Saves and shows the values at once. Does nothing while no value is set. */
  saveValues(profileId: string): void {
    this.unsavedIds.delete(profileId);
    const memory = this.memories.get(profileId);
    const values = memory ? collectStoredValues(memory) : [];
    if (values.length > 0) {
      const { slaveValues } = this.savedData;
      this.setSavedLists(upsertById(slaveValues.getState(), { id: profileId, values }));
      this.notifyChange();
    }
  }

  /** Each slave takes its own newest snapshot; a profile's only slave also that of another ID. Readings override both. */
  private loadInitialValues(memory: SlaveMemory): void {
    const { profile, slaveIds } = memory;
    const snapshots = listMatchingSnapshots(profile, this.savedData.snapshots.getState());
    for (const slaveId of slaveIds) {
      const snapshot = snapshots.find((item) => item.slaveId === slaveId) ?? snapshots.at(0);
      if (snapshot) {
        applySnapshot(memory, snapshot);
      }
    }
    loadSamples(memory, this.listLastReadings(profile));
  }

  /** Fills a memory that was built while its file could not be read. Values set since then remain. */
  private mergeLoadedLists(loadedLists: SlaveValues[], previousLists: SlaveValues[]): void {
    for (const { id, values } of loadedLists) {
      const memory = this.memories.get(id);
      if (memory) {
        const hasChanges = this.unsavedIds.has(id) || previousLists.some((list) => list.id === id);
        loadStoredValues(memory, hasChanges ? [...values, ...collectStoredValues(memory)] : values);
        this.saveValues(id);
      }
    }
    this.notifyChange();
  }

  private notifyChange(): void {
    this.revision.resetState(this.revision.getState() + 1);
  }

  private hasSavedValues(profileId: string): boolean {
    return this.savedData.slaveValues.getState().some(({ id }) => id === profileId);
  }

  private scheduleSave(profileId: string): void {
    this.unsavedIds.add(profileId);
    this.deferredSave.schedule(SAVE_DELAY_MS);
  }

  /** Values that nothing has changed, saved or served follow newer readings and snapshots. */
  private dropInitialValues(): void {
    for (const profileId of this.memories.keys()) {
      const isSaved = this.hasSavedValues(profileId);
      if (!isSaved && !this.unsavedIds.has(profileId) && profileId !== this.servedProfileId) {
        this.memories.delete(profileId);
        this.deferredRefresh.schedule(REFRESH_DELAY_MS);
      }
    }
  }

  private deleteValues(profileId: string): void {
    const { slaveValues } = this.savedData;
    this.memories.delete(profileId);
    this.setSavedLists(slaveValues.getState().filter(({ id }) => id !== profileId));
  }
}
