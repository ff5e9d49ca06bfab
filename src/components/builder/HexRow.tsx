import type { ReactElement } from 'react';

import { typography } from '../../constants/typography';
import { suggestHexConversion } from '../../models/text/hex';
import { AppButton } from '../common/AppButton';
import { TextRow } from '../form/TextRow';

interface Props {
  label: string;
  text: string;
  error?: string | null;
  onChangeText: (text: string) => void;
}

/** Bytes as hex pairs. Pasted text such as "0x01, 0x03" gets an offer to convert it. */
export function HexRow({ text, ...rowProps }: Props): ReactElement {
  const conversion = suggestHexConversion(text);
  return (
    <>
      <TextRow {...rowProps} value={text} keyboardType="visible-password" style={typography.mono} />
      {conversion && (
        <AppButton
          variant="text"
          label={`Convert to ${conversion}`}
          onPress={() => rowProps.onChangeText(conversion)}
        />
      )}
    </>
  );
}
