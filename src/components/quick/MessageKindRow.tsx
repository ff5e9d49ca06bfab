import { useState, type ReactElement } from 'react';

import { useConnection } from '../../hooks/useConnection';
import { convertMessageKind, type KindConversion } from '../../models/quick/convertMessageKind';
import type { MessageDraft } from '../../models/quick/quickMessageDraft';
import { formatCount, formatList } from '../../models/text/countText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import type { Option } from '../form/options';
import { SegmentsRow } from '../form/Segments';

const KIND_OPTIONS: Option<MessageDraft['kind']>[] = [
  { value: 'raw', label: 'Raw' },
  { value: 'modbus', label: 'Modbus' },
];

const CONVERSION_RULES: Record<MessageDraft['kind'], string> = {
  modbus: 'Only a whole request with a correct CRC or LRC can become a Modbus step.',
  raw: 'Only a complete request can become raw bytes.',
};

function describeLoss({ draft, lostStepNumbers }: KindConversion): string {
  const subject = `${lostStepNumbers.length === 1 ? 'Step' : 'Steps'} ${formatList(lostStepNumbers)}`;
  return `${subject} cannot be converted. ${CONVERSION_RULES[draft.kind]}`;
}

interface Props {
  draft: MessageDraft;
  onChange: (draft: MessageDraft) => void;
}

/** Changes a message's type and converts its steps. It asks first if that would lose a step. */
export function MessageKindRow({ draft, onChange }: Props): ReactElement {
  const { framing } = useConnection();
  const [lossyConversion, setLossyConversion] = useState<KindConversion | null>(null);

  function changeKind(kind: MessageDraft['kind']): void {
    if (kind === draft.kind) {
      return;
    }
    const conversion = convertMessageKind(draft, framing);
    if (conversion.lostStepNumbers.length === 0) {
      onChange(conversion.draft);
    } else {
      setLossyConversion(conversion);
    }
  }

  return (
    <>
      <SegmentsRow label="Type" value={draft.kind} options={KIND_OPTIONS} onChange={changeKind} />
      {lossyConversion && (
        <ConfirmDialog
          title="Change the type?"
          message={describeLoss(lossyConversion)}
          confirmLabel={`Remove ${formatCount(lossyConversion.lostStepNumbers.length, 'step')}`}
          onConfirm={() => onChange(lossyConversion.draft)}
          onDismiss={() => setLossyConversion(null)}
        />
      )}
    </>
  );
}
