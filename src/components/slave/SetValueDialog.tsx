import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useSlaveSample } from '../../hooks/useSlaveSample';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { listServedChoices } from '../../models/slave/sentinelPatterns';
import { planValueChange, removeWriteLimits } from '../../models/slave/valueChange';
import { describeAddress } from '../../models/text/address';
import { formatValueWithUnit, getQualifiedName } from '../../models/values/registerDisplay';
import { formatExactValue } from '../../models/values/registerSample';
import { getInitialValueText, HEX_PREFIX } from '../../models/values/writeInput';
import { AppDialog } from '../common/AppDialog';
import { PropertyList } from '../common/PropertyList';
import { FieldError } from '../form/FieldError';
import { BitSelect } from '../monitor/BitSelect';
import { WriteValueField } from '../monitor/WriteValueField';

interface TextFieldProps {
  initialText: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

function TextValueField({ initialText, error, onChangeText }: TextFieldProps): ReactElement {
  const [text, setText] = useState(initialText);

  function changeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <View>
      <TextInput
        mode="outlined"
        label="Text"
        aria-label="Value"
        value={text}
        onChangeText={changeText}
        error={error !== undefined}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        disableFullscreenUI
      />
      <FieldError error={error} />
    </View>
  );
}

interface Props {
  profile: Profile;
  register: RegisterDef;
  onDismiss: () => void;
}

export function SetValueDialog({ profile, register, onDismiss }: Props): ReactElement {
  const { slaveValueStore } = useServices();
  const { addressNotation } = useSettings();
  const sample = useSlaveSample(profile, register);
  // The target is register itself, or one of its labelled bits.
  const [target, setTarget] = useState(register);
  const [text, setText] = useState(() =>
    register.dataType === 'string'
      ? formatExactValue(register, sample)
      : getInitialValueText(register, sample),
  );
  const changes = planValueChange(slaveValueStore.openMemory(profile), target, text);
  const error = text === '' || text === HEX_PREFIX ? undefined : changes.error;

  function changeTarget(newTarget: RegisterDef): void {
    setTarget(newTarget);
    setText(getInitialValueText(newTarget, sample));
  }

  function setValue(): void {
    // The master may have written other bits of the register since the last render.
    const { value = [] } = planValueChange(slaveValueStore.openMemory(profile), target, text);
    slaveValueStore.setValue(profile, register, value);
    onDismiss();
  }

  const newSample = changes.value?.[0].sample;
  const properties = {
    Address: describeAddress(register, addressNotation),
    Now: formatValueWithUnit(target, sample, 'exact') || '--',
    New: newSample ? formatValueWithUnit(target, newSample, 'exact') : '--',
  };
  return (
    <AppDialog
      title={getQualifiedName(register, addressNotation)}
      actions={[{ label: 'Set', disabled: newSample === undefined, onPress: setValue }]}
      onDismiss={onDismiss}
      summary={<PropertyList properties={properties} />}
    >
      <BitSelect label="Part to set" register={register} value={target} onChange={changeTarget} />
      {register.dataType === 'string' ? (
        <TextValueField initialText={text} error={error} onChangeText={setText} />
      ) : (
        <WriteValueField
          key={`${target.bitOffset}+${target.bitCount}`}
          register={removeWriteLimits(target)}
          choices={listServedChoices(target, sample.exponent)}
          initialText={text}
          error={error}
          onChangeText={setText}
        />
      )}
    </AppDialog>
  );
}
