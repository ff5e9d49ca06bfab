import { useState, type ReactElement } from 'react';

import { useCurrentSample } from '../../hooks/useCurrentSample';
import { useRegisterWrite } from '../../hooks/useRegisterWrite';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { describeFailedRead, describeWrite } from '../../models/monitor/describeWrite';
import { isSentWrite, type RegisterWrite } from '../../models/monitor/registerWrite';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { getLabelWithoutSlave } from '../../models/values/registerDisplay';
import {
  getInitialValueText,
  getValueChoices,
  HEX_PREFIX,
  needsReadBeforeWrite,
  parseWriteInput,
  type WriteTarget,
} from '../../models/values/writeInput';
import { AppDialog } from '../common/AppDialog';
import { Banner } from '../common/Banner';
import { BitSelect } from './BitSelect';
import { WriteSummary, type WriteSamples } from './WriteSummary';
import { WriteValueField } from './WriteValueField';

interface Props {
  profile: Profile;
  register: RegisterDef;
  onDismiss: () => void;
}

/** The samples of write replace those of preview, as the device may have changed since. */
function mergeSamples(preview: WriteSamples, write: RegisterWrite): WriteSamples {
  return write.oldSample ? write : { ...preview, newSample: write.newSample };
}

export function WriteDialog({ profile, register, onDismiss }: Props): ReactElement {
  const disabledReason = useSendDisabledReason();
  const [target, setTarget] = useState<WriteTarget>(register);
  const [samplesAtSend, setSamplesAtSend] = useState<WriteSamples | null>(null);
  const isEditing = samplesAtSend === null;
  const needsSample = needsReadBeforeWrite(target);
  const { sample, staleEpochMs, failure, readAgain } = useCurrentSample(
    profile,
    register,
    needsSample && isEditing && disabledReason === null,
  );
  const { write, sendWrite } = useRegisterWrite(profile, target);
  const [text, setText] = useState(() => getInitialValueText(register, sample));

  const words = needsSample && !sample ? undefined : parseWriteInput(text, target, sample);
  const newSample = words?.value ? { raw: words.value, exponent: sample?.exponent } : null;
  const previewSamples = samplesAtSend ?? { oldSample: sample ?? null, staleEpochMs, newSample };

  function changeTarget(newTarget: RegisterDef): void {
    setTarget(newTarget);
    setText(getInitialValueText(newTarget, sample));
  }

  function handleWrite(): void {
    if (newSample !== null) {
      setSamplesAtSend(previewSamples);
      void sendWrite(text);
    }
  }

  const samples =
    write && isSentWrite(write) ? mergeSamples(previewSamples, write) : previewSamples;
  const writeAction = {
    label: 'Write',
    disabled: newSample === null || disabledReason !== null,
    onPress: handleWrite,
  };
  return (
    <AppDialog
      title={getLabelWithoutSlave(register) || 'Write a value'}
      dismissLabel={isEditing ? 'Cancel' : 'Close'}
      actions={isEditing ? [writeAction] : []}
      onDismiss={onDismiss}
      summary={<WriteSummary profile={profile} register={target} samples={samples} />}
    >
      {isEditing && (
        <BitSelect
          label="Part to write"
          register={register}
          value={target}
          onChange={changeTarget}
        />
      )}
      {isEditing && (
        <WriteValueField
          key={`${target.bitOffset}+${target.bitCount}`}
          register={target}
          choices={getValueChoices(target, sample?.exponent)}
          initialText={text}
          error={text === '' || text === HEX_PREFIX ? undefined : words?.error}
          onChangeText={setText}
        />
      )}
      {isEditing && disabledReason !== null && <Banner severity="warning" title={disabledReason} />}
      {failure && (
        <Banner
          severity="warning"
          title="The register has to be read first"
          message={describeFailedRead(failure)}
          actions={[{ label: 'Try again', onPress: readAgain }]}
        />
      )}
      {!isEditing && write === null && <Banner severity="info" title="Writing…" />}
      {write && <Banner {...describeWrite(write)} />}
    </AppDialog>
  );
}
