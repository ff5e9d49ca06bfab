import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BuilderPanes } from '../components/builder/BuilderPanes';
import { PANE_GUTTER } from '../components/builder/paneLayout';
import { RequestRows } from '../components/builder/RequestRows';
import { AppButton } from '../components/common/AppButton';
import { Screen } from '../components/common/Screen';
import { DiscoveryTools } from '../components/discovery/DiscoveryTools';
import { RowGroup } from '../components/form/RowGroup';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { useApplyParam } from '../hooks/useApplyParam';
import { useRetainedState } from '../hooks/useRetainedState';
import type { ModbusRequest } from '../modbus/pdu/request';
import {
  createRequestDraft,
  DEFAULT_REQUEST_DRAFT,
  parseRequestDraft,
  type RequestDraft,
} from '../models/builder/requestDraft';

type Props = StaticScreenProps<{ request: ModbusRequest } | undefined>;

export function BuilderScreen({ route: { params } }: Props): ReactElement {
  const navigation = useNavigation();
  const { builderSender } = useServices();
  const { allowReservedSlaveIds } = useSettings();
  const [draft, setDraft] = useRetainedState('draft', DEFAULT_REQUEST_DRAFT);
  useApplyParam('request', params, ({ request }) => setDraft(createRequestDraft(request)));
  const [initialParams] = useState(params);
  // A long response would keep the newly filled form off the screen.
  useEffect(() => {
    if (params && params !== initialParams) {
      builderSender.clearOutcome();
    }
  }, [builderSender, params, initialParams]);
  const { request, errors } = useMemo(
    () => parseRequestDraft(draft, allowReservedSlaveIds),
    [draft, allowReservedSlaveIds],
  );

  function changeDraft(changes: Partial<RequestDraft>): void {
    setDraft((previous) => ({
      ...previous,
      // A read-back then shows what was written. The display format never affects a write.
      displayFormat: changes.writeFormat ?? previous.displayFormat,
      ...changes,
    }));
  }

  const form = (
    <View style={styles.form}>
      <DiscoveryTools />
      <View>
        <RowGroup>
          <RequestRows draft={draft} errors={errors} onChange={changeDraft} />
        </RowGroup>
        <AppButton
          variant="text"
          icon="flash"
          label="Save as quick message"
          disabled={request === null}
          onPress={() => navigation.navigate('QuickMessageEditor', { requestDraft: draft })}
        />
      </View>
    </View>
  );
  return (
    <Screen title="Modbus Builder">
      <BuilderPanes form={form} request={request} draft={draft} onChangeDraft={changeDraft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 8, paddingTop: 8, paddingHorizontal: PANE_GUTTER },
});
