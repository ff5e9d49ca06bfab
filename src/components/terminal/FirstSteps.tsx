import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { contentColumn } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useSnapshot } from '../../hooks/useStore';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';

/** What to do after connecting. It is shown while the log holds only info lines. */
export function FirstSteps(): ReactElement | null {
  const navigation = useNavigation();
  const { deviceScanner, recordingGuard, sniffer, trafficLog } = useServices();
  const hasOnlyInfoLines = useSnapshot(trafficLog.subscribe, () => {
    const entries = trafficLog.getState();
    return entries.length > 0 && entries.every(({ dir }) => dir === 'info');
  });
  const canSend = useSendDisabledReason() === null;
  const isKeyboardVisible = useIsKeyboardVisible();
  if (!hasOnlyInfoLines || !canSend || isKeyboardVisible) {
    return null;
  }

  function findDevices(): void {
    void deviceScanner.start({ searchesSettings: true });
    navigation.navigate('FindDevices');
  }

  function listenToBus(): void {
    void sniffer.start();
    navigation.navigate('Listen');
  }

  return (
    <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
      <RowGroup>
        <LinkRow
          icon="radar"
          title="Find my device"
          onPress={() => recordingGuard.confirmEnd(findDevices)}
        />
        <LinkRow
          icon="meter-electric-outline"
          title="Choose a known device"
          onPress={() => navigation.navigate('Templates')}
        />
        <LinkRow
          icon="ear-hearing"
          title="Listen to a running bus"
          onPress={() => recordingGuard.confirmEnd(listenToBus)}
        />
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, maxHeight: '80%' },
  content: { ...contentColumn, padding: 8 },
});
