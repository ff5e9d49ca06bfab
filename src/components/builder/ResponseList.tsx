import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { useScrollPastHeader } from '../../hooks/useScrollPastHeader';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import {
  getValueBlock,
  getValueLength,
  sliceBlock,
  type DisplayFormat,
  type ValueBlock,
} from '../../models/builder/responseValues';
import type { WriteFormat } from '../../models/builder/writeValues';
import type { BuilderOutcome } from '../../services/builder/BuilderSender';
import { DisplayFormatPicker } from './DisplayFormatPicker';
import { PANE_GUTTER } from './paneLayout';
import { ResponseColumns, ResponseRow } from './ResponseRow';
import { ResponseSummary } from './ResponseSummary';

interface Props {
  /** Scrolls with the response, above it. */
  header?: ReactNode;
  outcome: BuilderOutcome | null;
  writeFormat: WriteFormat;
  format: DisplayFormat;
  onChangeFormat: (format: DisplayFormat) => void;
  /** block runs from the tapped address to the end of the response. */
  onInspect: (block: ValueBlock) => void;
}

/** A response with its values as a virtualised table. It scrolls to the response of each new send. */
export function ResponseList({
  header,
  outcome,
  writeFormat,
  format,
  onChangeFormat,
  onInspect,
}: Props): ReactElement {
  const listRef = useRef<FlashListRef<number>>(null);
  const handleHeaderLayout = useScrollPastHeader(listRef, outcome?.firstRequest);
  const block = outcome && getValueBlock(outcome);
  const valueLength = block ? getValueLength(block, format.dataType) : 1;
  const rowCount = Math.ceil((block?.values.length ?? 0) / valueLength);
  const rowOffsets = useMemo(
    () => Array.from({ length: rowCount }, (_, index) => index * valueLength),
    [rowCount, valueLength],
  );

  const summary = outcome && (
    <View style={styles.summary}>
      <ResponseSummary outcome={outcome} writeFormat={writeFormat}>
        {block && !isBitFunctionCode(block.fc) && (
          <DisplayFormatPicker format={format} onChange={onChangeFormat} />
        )}
      </ResponseSummary>
      {block && <ResponseColumns fc={block.fc} epochMs={outcome.epochMs} />}
    </View>
  );
  return (
    <FlashList
      ref={listRef}
      data={rowOffsets}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <View onLayout={handleHeaderLayout}>{header}</View>
          {summary}
        </>
      }
      renderItem={({ item: offset }) =>
        block && (
          <ResponseRow
            block={sliceBlock(block, offset, offset + valueLength)}
            format={format}
            onPress={() => onInspect(sliceBlock(block, offset))}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: 8,
    paddingHorizontal: PANE_GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.surface,
  },
});
