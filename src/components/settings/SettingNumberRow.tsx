import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../../context/SettingsContext';
import type { Range } from '../../models/schema/range';
import { NumberRow } from '../form/NumberRow';

interface Props {
  name: 'interFrameMs' | 'logLimit' | 'responseTimeoutMs';
  label: string;
  hint: string;
  unit: string;
  range: Range;
}

/**
 * Applies a number when the field, the screen or the app is left, not on each key: a log limit of
 * 500, typed on the way to 5000, would drop log lines.
 */
export function SettingNumberRow({ name, ...rowProps }: Props): ReactElement {
  const savedValue = useSettings()[name];
  const dispatch = useSettingsDispatch();
  const { lifecycle } = useServices();
  const [typedValue, setTypedValue] = useState<number | null>(null);

  function applyTypedValue(): void {
    if (typedValue !== null && !Number.isNaN(typedValue)) {
      dispatch({ type: 'update', changes: { [name]: typedValue } });
      setTypedValue(null);
    }
  }

  const handleExit = useEffectEvent(applyTypedValue);
  useEffect(() => () => handleExit(), []);
  useEffect(() => lifecycle.on('background', () => handleExit()), [lifecycle]);

  return (
    <NumberRow
      {...rowProps}
      value={typedValue ?? savedValue}
      onChange={setTypedValue}
      onBlur={applyTypedValue}
    />
  );
}
