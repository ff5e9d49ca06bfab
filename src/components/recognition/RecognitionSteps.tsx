import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import type { RecognitionState } from '../../services/discovery/recognition/DeviceRecognizer';
import { ScanStepRow } from '../discovery/ScanStepRow';

export function RecognitionSteps({ progress }: Pick<RecognitionState, 'progress'>): ReactElement {
  const { deviceLibrary } = useServices();
  const { archive } = useStore(deviceLibrary);
  const identityProgress = useStore(deviceLibrary.identityProgress);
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
          detail={
            identityProgress === null ? 'Looks for its model code' : 'Preparing it, only this once'
          }
          progress={identityProgress ?? library}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
