import { useState, type ReactElement } from 'react';

import { useReading } from '../../hooks/useReading';
import { useRegisterWrite } from '../../hooks/useRegisterWrite';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { getLastGoodReading } from '../../models/monitor/reading';
import { describeWrite } from '../../models/monitor/registerWrite';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { formatTime } from '../../models/text/timeText';
import { formatValueWithUnit } from '../../models/values/registerDisplay';
import { parseValueInput } from '../../models/values/valueInput';
import type { ReadingEntry } from '../../services/monitor/ReadingStore';
import { AppDialog } from '../common/AppDialog';
import { Banner } from '../common/Banner';
import { WriteSummary } from './WriteSummary';
import { WriteValueField } from './WriteValueField';

interface Props {
  profile: Profile;
  register: RegisterDef;
  onDismiss: () => void;
}

/** A bool starts at the opposite of its value; anything else starts empty. */
function getInitialText({ dataType }: RegisterDef, { reading }: ReadingEntry): string {
  const goodReading = getLastGoodReading(reading);
  return dataType === 'bool' && goodReading ? String(1 - Number(goodReading.value)) : '';
}

function describeOldValue(register: RegisterDef, { reading, isLive }: ReadingEntry): string {
  const goodReading = getLastGoodReading(reading);
  if (goodReading === undefined) {
    return 'Not read yet';
  }
  const text = formatValueWithUnit(register, goodReading.raw);
  return isLive && goodReading === reading ? text : `${text} at ${formatTime(goodReading.ts)}`;
}

export function WriteDialog({ profile, register, onDismiss }: Props): ReactElement {
  const entry = useReading(profile, register.id);
  const disabledReason = useSendDisabledReason();
  const { write, sendWrite } = useRegisterWrite(profile, register);
  const [text, setText] = useState(() => getInitialText(register, entry));
  const [entryAtSend, setEntryAtSend] = useState<ReadingEntry | null>(null);
  const { value: words, error } = parseValueInput(text, register);
  const isEditing = entryAtSend === null;

  function handleWrite(): void {
    if (words !== undefined) {
      setEntryAtSend(entry);
      void sendWrite(words);
    }
  }

  const writeAction = {
    label: 'Write',
    disabled: words === undefined || disabledReason !== null,
    onPress: handleWrite,
  };
  return (
    <AppDialog
      title={register.label || 'Write a value'}
      dismissLabel={isEditing ? 'Cancel' : 'Close'}
      actions={isEditing ? [writeAction] : []}
      onDismiss={onDismiss}
    >
      {isEditing && (
        <WriteValueField
          register={register}
          initialText={text}
          error={text === '' ? undefined : error}
          onChangeText={setText}
        />
      )}
      {isEditing && disabledReason !== null && <Banner severity="warning" title={disabledReason} />}
      {!isEditing && write === null && <Banner severity="info" title="Writing…" />}
      {write && <Banner {...describeWrite(write)} />}
      <WriteSummary
        profile={profile}
        register={register}
        oldValueText={describeOldValue(register, entryAtSend ?? entry)}
        words={words}
      />
    </AppDialog>
  );
}
