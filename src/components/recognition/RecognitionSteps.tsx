import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceLibrary } from '../../hooks/useDeviceLibrary';
import type { RecognitionState } from '../../services/discovery/recognition/DeviceRecognizer';
import { ProgressRow } from '../common/ProgressRow';

export function RecognitionSteps({ progress }: Pick<RecognitionState, 'progress'>): ReactElement {
  const { archive, addProgress } = useDeviceLibrary();
  const { sunSpec = 0, templates = 0, selfDescription = 0, library = 0 } = progress;
  return (
    <View style={styles.list}>
      <ProgressRow title="SunSpec" detail="Solar inverters and meters" progress={sunSpec} />
      <ProgressRow title="Templates" detail="Checks whether its values fit" progress={templates} />
      <ProgressRow
        title="Maker and model"
        detail="Asks the device itself"
        progress={selfDescription}
      />
      {archive && (
        <ProgressRow
          title="Library"
          detail={addProgress === null ? 'Looks for its model code' : 'It is still being added'}
          progress={addProgress ?? library}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
