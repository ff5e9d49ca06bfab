import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { describeDroppedWrites } from '../../models/report/describeReport';
import { countWrites } from '../../models/report/writeHistory';
import type { WriteHistory } from '../../models/schema/writeHistory';
import { formatCount } from '../../models/text/countText';
import { AppButton } from '../common/AppButton';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Section } from '../form/Section';

export function WriteHistoryHeading({ history }: { history: WriteHistory }): ReactElement {
  const { writeHistoryStore } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const writeCount = countWrites(history.records);
  const description =
    writeCount > 0
      ? 'Every report of this profile lists them until you clear them.'
      : 'Writes to this profile’s slaves, from any tool, appear here and in the report.';
  return (
    <Section
      icon="pencil-outline"
      title={`Writes (${writeCount})`}
      description={describeDroppedWrites(history.droppedCount) ?? description}
      trailing={
        writeCount > 0 && (
          <AppButton variant="text" label="Clear writes" onPress={() => setIsConfirming(true)} />
        )
      }
    >
      {isConfirming && (
        <ConfirmDialog
          title={`Clear ${formatCount(writeCount, 'write')}?`}
          message="Later reports will not list them. Nothing changes in the device."
          confirmLabel="Clear"
          onConfirm={() => writeHistoryStore.clearHistory(history.id)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
