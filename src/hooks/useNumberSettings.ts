import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../context/SettingsContext';

type SettingName = 'interFrameMs' | 'logLimit' | 'responseTimeoutMs';

interface NumberSettings {
  /** Returns the props that bind a NumberRow to the setting. */
  getRowProps: (name: SettingName) => {
    value: number;
    onChange: (value: number) => void;
    onBlur: () => void;
  };
  /** A button that reads the settings calls it first, because a tap does not blur the field. */
  applyTypedValues: () => void;
}

/**
 * Applies a typed number when the field, the screen or the app is left, not on each key: a log limit
 * of 500, typed on the way to 5000, would drop log lines.
 */
export function useNumberSettings(): NumberSettings {
  const settings = useSettings();
  const dispatch = useSettingsDispatch();
  const { lifecycle } = useServices();
  const [typedValues, setTypedValues] = useState<Partial<Record<SettingName, number>>>({});

  function applyTypedValues(): void {
    for (const [name, value] of Object.entries(typedValues)) {
      if (Number.isInteger(value)) {
        dispatch({ type: 'update', changes: { [name]: value } });
        setTypedValues((values) => ({ ...values, [name]: undefined }));
      }
    }
  }

  const handleExit = useEffectEvent(applyTypedValues);
  useEffect(() => () => handleExit(), []);
  useEffect(() => lifecycle.on('background', () => handleExit()), [lifecycle]);

  return {
    getRowProps: (name) => ({
      value: typedValues[name] ?? settings[name],
      onChange: (value) => setTypedValues((values) => ({ ...values, [name]: value })),
      onBlur: applyTypedValues,
    }),
    applyTypedValues,
  };
}
