import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceLibrary } from '../../hooks/useDeviceLibrary';
import type { RecognitionState } from '../../services/discovery/recognition/DeviceRecognizer';
import { ScanStepRow } from '../common/ScanStepRow';

export function RecognitionSteps({ progress }: Pick<RecognitionState, 'progress'>): ReactElement {
  const { archive, addProgress } = useDeviceLibrary();
  const { sunSpec = 0, templates = 0, selfDescription = 0, library = 0 } = progress;
  return (
    <View style={styles.list}>
      <ScanStepRow title="SunSpec" detail="Solar inverters and meters" progress={sunSpec} />
      <ScanStepRow title="Templates" detail="Checks whether its values fit" progress={templates} />
      <ScanStepRow
        title="Maker and model"
        detail="Asks the device itself"
        progress={selfDescription}
      />
      {archive && (
        <ScanStepRow
          title="Library"
          detail={addProgress === null ? 'Looks for its model code' : 'It is still being added'}
          progress={addProgress ?? library}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
