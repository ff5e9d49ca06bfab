import { reduceSettings } from '../reducers/settingsReducer';
import { createReducerContext } from './createReducerContext';

export const [SettingsProvider, useSettings, useSettingsDispatch] = createReducerContext(
  'settings',
  reduceSettings,
);
