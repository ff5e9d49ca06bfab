import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { parseRequestDraft, type RequestDraft } from '../../models/builder/requestDraft';
import { encodeStepPayload, type StepDraft } from '../../models/quick/quickMessageDraft';
import { STEP_DELAY_RANGE_MS, type QuickMessage } from '../../models/schema/quickMessage';
import { DisplayFormatPicker } from '../builder/DisplayFormatPicker';
import { FramePreview } from '../builder/FramePreview';
import { HexRow } from '../builder/HexRow';
import { RequestRows } from '../builder/RequestRows';
import { FormRow } from '../form/FormRow';
import { NumberRow } from '../form/NumberRow';
import { LINE_ENDING_OPTIONS, type Option } from '../form/options';
import { SegmentsRow } from '../form/Segments';
import { SelectRow } from '../form/Select';
import { TextRow } from '../form/TextRow';

const INPUT_MODE_OPTIONS: Option<StepDraft['inputMode']>[] = [
  { value: 'hex', label: 'Hex' },
  { value: 'text', label: 'Text' },
];

interface Props {
  step: StepDraft;
  onChange: (changes: Partial<StepDraft>) => void;
}

function ModbusRows({ step, onChange }: Props): ReactElement {
  const draft = step.request;
  const { request, errors } = parseRequestDraft(draft, useSettings().allowReservedSlaveIds);
  const changeDraft = (changes: Partial<RequestDraft>): void =>
    onChange({ request: { ...draft, ...changes } });
  const readsRegisters = draft.fc === 3 || draft.fc === 4 || draft.fc === 23;
  return (
    <>
      <RequestRows draft={draft} errors={errors} onChange={changeDraft} />
      {readsRegisters && (
        <FormRow label="Show as">
          <DisplayFormatPicker
            format={draft.displayFormat}
            onChange={(displayFormat) => changeDraft({ displayFormat })}
          />
        </FormRow>
      )}
      <FramePreview request={request} />
    </>
  );
}

function RawRows({ step, onChange }: Props): ReactElement {
  const textLineEnding = useSettings().lineEnding;
  const { error } = encodeStepPayload(step);
  const changePayload = (payloadText: string): void => onChange({ payloadText });

  function changeInputMode(inputMode: StepDraft['inputMode']): void {
    if (inputMode !== step.inputMode) {
      onChange({ inputMode, lineEnding: inputMode === 'hex' ? 'none' : textLineEnding });
    }
  }

  return (
    <>
      <SegmentsRow
        label="Format"
        value={step.inputMode}
        options={INPUT_MODE_OPTIONS}
        onChange={changeInputMode}
      />
      {step.inputMode === 'hex' ? (
        <HexRow
          label="Payload"
          text={step.payloadText}
          error={error}
          onChangeText={changePayload}
        />
      ) : (
        <TextRow
          label="Payload"
          value={step.payloadText}
          error={error}
          onChangeText={changePayload}
        />
      )}
      <SelectRow
        label="Line ending"
        value={step.lineEnding}
        options={LINE_ENDING_OPTIONS}
        onChange={(lineEnding) => onChange({ lineEnding })}
      />
    </>
  );
}

/** The rows of an expanded step. */
export function StepFields({ kind, ...props }: Props & Pick<QuickMessage, 'kind'>): ReactElement {
  return (
    <>
      {kind === 'modbus' ? <ModbusRows {...props} /> : <RawRows {...props} />}
      <NumberRow
        label="Delay after"
        unit="ms"
        value={props.step.delayAfterMs}
        range={STEP_DELAY_RANGE_MS}
        onChange={(delayAfterMs) => props.onChange({ delayAfterMs })}
      />
    </>
  );
}
