import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../constants/colors';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { DisplayFormat, ValueBlock } from '../../models/builder/responseValues';
import type { WriteFormat } from '../../models/builder/writeValues';
import { EmptyState } from '../common/EmptyState';
import { FramePreview } from './FramePreview';
import { MIN_SPLIT_WIDTH } from './paneLayout';
import { RegisterInspector } from './RegisterInspector';
import { ResponseList } from './ResponseList';
import { SendActions } from './SendActions';

interface Props {
  form: ReactNode;
  /** null while the form is invalid. */
  request: ModbusRequest | null;
  writeFormat: WriteFormat;
  format: DisplayFormat;
  onChangeFormat: (format: DisplayFormat) => void;
}

/**
 * Puts the response under the form, or beside it on a wide screen. The form and the buttons keep
 * their positions in the tree, so rotation loses no typed text and does not stop a repeat.
 */
export function BuilderPanes({ form, request, ...formatProps }: Props): ReactElement {
  const { outcome } = useStore(useServices().builderSender);
  const isSplit = useWindowDimensions().width >= MIN_SPLIT_WIDTH;
  const [inspectedBlock, setInspectedBlock] = useState<ValueBlock | null>(null);
  const listProps = { ...formatProps, onInspect: setInspectedBlock };
  return (
    <View style={[styles.fill, isSplit && styles.split]}>
      <View style={styles.fill}>
        <ResponseList {...listProps} header={form} outcome={isSplit ? null : outcome} />
        <FramePreview request={request} />
      </View>
      <View style={isSplit && styles.responsePane}>
        {isSplit && outcome && <ResponseList {...listProps} outcome={outcome} />}
        {isSplit && !outcome && (
          <EmptyState
            icon="swap-horizontal"
            title="No response yet"
            hint="Tap Send to see it here."
          />
        )}
        <SendActions request={request} writeFormat={formatProps.writeFormat} />
      </View>
      {inspectedBlock && (
        <RegisterInspector block={inspectedBlock} onDismiss={() => setInspectedBlock(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  responsePane: { width: '43%', borderLeftWidth: 1, borderLeftColor: colors.divider },
});
