import { FlashList, type FlashListRef } from '@shopify/flash-list';
import isEqual from 'fast-deep-equal';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../constants/colors';
import type { Inspection } from '../../hooks/useRegisterInspector';
import { useScrollPastHeader } from '../../hooks/useScrollPastHeader';
import { isBitFunctionCode, type ModbusRequest } from '../../modbus/pdu/request';
import { isFailedResult } from '../../modbus/pdu/result';
import type { DisplayFormat } from '../../models/builder/displayFormat';
import type { RecordedOutcome } from '../../models/builder/requestOutcome';
import { getValueBlock, getValueLength } from '../../models/builder/responseValues';
import { sliceBlock } from '../../models/values/valueBlock';
import { DisplayFormatPicker } from './DisplayFormatPicker';
import { PANE_GUTTER } from './paneLayout';
import { ResponseColumns, ResponseRow } from './ResponseRow';
import { ResponseSummary } from './ResponseSummary';
import { ValueGridFooter, ValueGridHeader } from './ValueGridSummary';

/** Below this window height only a few lines fit, so the values form a grid. */
const MIN_TABLE_HEIGHT = 480;
const GRID_REGISTERS_PER_LINE = 4;

interface Props {
  /** Scrolls with the response, above it. */
  header?: ReactNode;
  /** The list scrolls past header whenever this changes. */
  scrollKey?: unknown;
  outcome: RecordedOutcome | null;
  /** The request of the form that is on the same screen, if any. */
  formRequest?: ModbusRequest | null;
  format: DisplayFormat;
  onChangeFormat: (format: DisplayFormat) => void;
  onInspect: (inspection: Inspection) => void;
}

/** A response with its values in a virtualised list. A tap on a value calls onInspect. */
export function ResponseList({
  header,
  scrollKey,
  outcome,
  formRequest,
  format,
  onChangeFormat,
  onInspect,
}: Props): ReactElement {
  const listRef = useRef<FlashListRef<number>>(null);
  const handleHeaderLayout = useScrollPastHeader(listRef, scrollKey);
  const { height, fontScale } = useWindowDimensions();
  const block = outcome && getValueBlock(outcome);
  const valueLength = block ? getValueLength(block, format.dataType) : 1;
  const valueCount = Math.ceil((block?.values.length ?? 0) / valueLength);
  const valueOffsets = useMemo(
    () => Array.from({ length: valueCount }, (_, index) => index * valueLength),
    [valueCount, valueLength],
  );
  const isGrid = height < MIN_TABLE_HEIGHT;
  const matchesForm = isEqual(formRequest, outcome?.request);
  const gridColumnCount = Math.max(
    1,
    Math.floor(GRID_REGISTERS_PER_LINE / valueLength / fontScale),
  );

  const formatPicker = block && !isBitFunctionCode(block.fc) && (
    <DisplayFormatPicker format={format} onChange={onChangeFormat} />
  );

  function renderSummary(shownOutcome: RecordedOutcome): ReactElement {
    if (block && isGrid) {
      return (
        <ValueGridHeader outcome={shownOutcome} matchesForm={matchesForm}>
          {formatPicker}
        </ValueGridHeader>
      );
    }
    // A shorter list would scroll back to header, and the repeat's next values would be out of view.
    const keepsHeight = header && shownOutcome.repeatCounts && isFailedResult(shownOutcome.result);
    return (
      <View style={[styles.summary, keepsHeight ? { minHeight: height / 2 } : null]}>
        <ResponseSummary outcome={shownOutcome}>{formatPicker}</ResponseSummary>
        {block && <ResponseColumns fc={block.fc} epochMs={shownOutcome.epochMs} />}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={valueOffsets}
      numColumns={isGrid ? gridColumnCount : 1}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          <View onLayout={handleHeaderLayout}>{header}</View>
          {outcome && renderSummary(outcome)}
        </>
      }
      ListFooterComponent={
        block && isGrid ? <ValueGridFooter outcome={outcome} matchesForm={matchesForm} /> : null
      }
      renderItem={({ item: offset }) =>
        block && (
          <ResponseRow
            block={sliceBlock(block, offset, offset + valueLength)}
            format={format}
            isCell={isGrid}
            onPress={() =>
              onInspect({
                initialBlock: sliceBlock(block, offset),
                profileSettings: outcome.profileSettings,
              })
            }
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
