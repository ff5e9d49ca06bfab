import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { mergeSettings } from '../../models/schema/restore';
import type { DataProblem } from '../../models/schema/savedData';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../models/schema/settings';
import type { FileStore } from '../../platform/FileStore';
import type { Store } from '../Store';
import { DurableFile } from './DurableFile';

/** Keeps the settings in settings.json. Calls must not overlap. */
export class SettingsFile {
  private readonly file: DurableFile<{ settings: Settings }>;
  /** What the file holds. After a failed save it may hold either version, which is null here. */
  private savedSettings: Settings | null = DEFAULT_SETTINGS;
  private isLoaded = false;

  constructor(
    files: FileStore,
    private readonly store: Store<Settings>,
  ) {
    this.file = new DurableFile(files, 'settings.json', {
      part: { key: 'settings', scope: 'all' },
      schema: z.object({ settings: settingsSchema }),
    });
  }

  /** Puts the stored settings in the store. A later call does so only if they could not be read before. */
  async load(): Promise<DataProblem[]> {
    if (this.isLoaded) {
      return [];
    }
    const { content, problems } = await this.file.load();
    this.isLoaded = !this.file.isProtected();
    if (content !== null) {
      this.savedSettings = content.settings;
      // While the file was unreadable, adapters opened at the defaults, which must not replace
      // their stored settings. Only an adapter that is new keeps what it was used with.
      this.store.setState(mergeSettings(content.settings, this.store.getState(), false));
    }
    return problems;
  }

  async save(): Promise<DataProblem[]> {
    const settings = this.store.getState();
    if (isEqual(settings, this.savedSettings)) {
      return [];
    }
    const problems = await this.file.save({ settings });
    this.savedSettings = problems.length === 0 ? settings : null;
    return problems;
  }
}
