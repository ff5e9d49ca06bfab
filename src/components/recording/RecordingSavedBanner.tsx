import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { END_REASON_TEXT, isStorageFailure } from '../../services/recording/recordingEnd';
import { Banner } from '../common/Banner';

export function RecordingSavedBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { recorder } = useServices();
  const { endReason } = useStore(recorder);
  if (endReason === null || isStorageFailure(endReason)) {
    return null;
  }

  function openRecordings(): void {
    recorder.dismissEndReason();
    navigation.navigate('Recordings');
  }

  return (
    <View style={styles.box}>
      <Banner
        severity={endReason === 'requested' ? 'success' : 'warning'}
        {...END_REASON_TEXT[endReason]}
        actions={[
          { label: 'Dismiss', color: 'textSecondary', onPress: () => recorder.dismissEndReason() },
          { label: 'Open recordings', onPress: openRecordings },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: layout.gutter, paddingVertical: 8 } });
