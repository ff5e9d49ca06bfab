import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { StatusBarButton } from '../connection/StatusBarButton';

/** Shows a running capture in the status bar, and leads to its file. */
export function CaptureIndicator(): ReactElement | null {
  const { isCapturing } = useStore(useServices().logCapture);
  const navigation = useNavigation();
  return isCapturing ? (
    <StatusBarButton
      icon="record-circle"
      color="error"
      label="LOG"
      accessibilityLabel="Capturing, open Recordings"
      onPress={() => navigation.navigate('Recordings', undefined, { pop: true })}
    />
  ) : null;
}
