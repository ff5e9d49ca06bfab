import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ResponseList } from '../components/builder/ResponseList';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SelectRow } from '../components/form/Select';
import { useQuickRun } from '../hooks/useQuickRun';
import { useRegisterInspector } from '../hooks/useRegisterInspector';
import { DEFAULT_DISPLAY_FORMAT, type DisplayFormat } from '../models/builder/displayFormat';
import { listModbusOutcomes } from '../models/quick/quickRun';
import { describeOutcome } from '../models/text/describeResult';

type Props = StaticScreenProps<{ messageId: string }>;

/** The responses to a quick message, one step at a time, as the Builder shows them. */
export function QuickResultScreen({ route: { params } }: Props): ReactElement {
  const run = useQuickRun(params.messageId);
  const [selection, setSelection] = useState<{ index: number; format?: DisplayFormat }>({
    index: 0,
  });
  const { openInspector, inspectorDialog } = useRegisterInspector();
  const outcomes = run ? listModbusOutcomes(run) : [];
  const outcome = outcomes.at(selection.index);
  const stepOptions = outcomes.map(({ stepIndex, result }, value) => ({
    value,
    label: `Step ${stepIndex + 1}: ${describeOutcome(result).title}`,
  }));
  return (
    <Screen title={run?.message.name ?? 'Response'}>
      {outcomes.length > 1 && (
        <SelectRow
          label="Response to"
          value={selection.index}
          options={stepOptions}
          onChange={(index) => setSelection({ index })}
        />
      )}
      {outcome ? (
        <ResponseList
          outcome={outcome}
          scrollKey={selection.index}
          format={selection.format ?? outcome.displayFormat ?? DEFAULT_DISPLAY_FORMAT}
          onChangeFormat={(format) => setSelection({ ...selection, format })}
          onInspect={openInspector}
        />
      ) : (
        <EmptyState icon="flash" title="No response" hint="Go back and send the message again." />
      )}
      {inspectorDialog}
    </Screen>
  );
}
