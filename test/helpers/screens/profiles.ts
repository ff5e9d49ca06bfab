import { pressControls, renderApp } from './app';

export function openTemplates() {
  return pressControls('Profiles tab', 'Add profile', 'From a template');
}

/** Starts the app with profile and settings saved, and opens the editor of profile. */
export async function openProfileEditor(profile, settings = {}) {
  const platform = await renderApp({ profiles: [profile], settings });
  await pressControls('Profiles tab', `Edit ${profile.name}`);
  return platform;
}

/** Opens the import preview, with the file picker returning this file. */
export function openImportFile({ filePicker }, fileName: string, content: string | Uint8Array) {
  filePicker.queueFile(fileName, content);
  return pressControls('Profiles tab', 'Add profile', 'From a file');
}
