import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../constants/colors';
import { useServices } from '../../context/ServicesContext';
import { useRegisterInspector } from '../../hooks/useRegisterInspector';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useStore } from '../../hooks/useStore';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { DisplayFormat } from '../../models/builder/displayFormat';
import type { RequestDraft } from '../../models/builder/requestDraft';
import { EmptyState } from '../common/EmptyState';
import { MIN_SPLIT_WIDTH } from './paneLayout';
import { ResponseList } from './ResponseList';
import { SendActions } from './SendActions';

interface Props {
  form: ReactNode;
  draft: RequestDraft;
  /** null while the form is invalid. */
  request: ModbusRequest | null;
  onChangeDraft: (changes: Partial<RequestDraft>) => void;
}

/**
 * Puts the response under the form, or beside it on a wide screen. The form and the buttons keep
 * their positions in the tree, so rotation loses no typed text and does not stop a repeat.
 */
export function BuilderPanes({ form, draft, request, onChangeDraft }: Props): ReactElement {
  const { outcome } = useStore(useServices().builderSender);
  const isSplit = useWindowDimensions().width >= MIN_SPLIT_WIDTH;
  // The draft's format is that of the next response, so an edit never changes the one on screen.
  const [format, setFormat] = useRetainedState('responseFormat', draft.displayFormat);
  const { openInspector, inspectorDialog } = useRegisterInspector();

  function changeFormat(displayFormat: DisplayFormat): void {
    setFormat(displayFormat);
    onChangeDraft({ displayFormat });
  }

  const listProps = { format, onChangeFormat: changeFormat, onInspect: openInspector };
  const responseProps = { ...listProps, outcome, formRequest: request, scrollKey: outcome?.sendId };
  const formPaneProps = isSplit ? { ...listProps, outcome: null } : responseProps;
  return (
    <View style={styles.panes}>
      <View style={styles.formPane}>
        <ResponseList {...formPaneProps} header={form} />
        <SendActions
          request={request}
          writeFormat={draft.writeFormat}
          isCompact={isSplit}
          onSend={() => setFormat(draft.displayFormat)}
        />
      </View>
      {isSplit && (
        <View style={styles.responsePane}>
          {outcome ? (
            <ResponseList {...responseProps} />
          ) : (
            <EmptyState
              icon="swap-horizontal"
              title="No response yet"
              hint="Tap Send to see it here."
            />
          )}
        </View>
      )}
      {inspectorDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  formPane: { flex: 1 },
  responsePane: { width: '43%', borderLeftWidth: 1, borderLeftColor: colors.divider },
});
