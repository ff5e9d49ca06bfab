import type { ReactElement } from 'react';

import { FRAMINGS, type Framing } from '../../modbus/framing/framing';
import { FRAMING_NAMES } from '../../models/text/frameText';
import { SegmentsRow } from '../form/Segments';

const FRAMING_OPTIONS = FRAMINGS.map((value) => ({ value, label: FRAMING_NAMES[value] }));

interface Props {
  value: Framing;
  onChange: (framing: Framing) => void;
  disabled?: boolean;
}

export function FramingRow(props: Props): ReactElement {
  return <SegmentsRow label="Modbus mode" options={FRAMING_OPTIONS} {...props} />;
}
