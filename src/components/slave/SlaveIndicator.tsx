import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { describeServedSlaves } from '../../models/text/slaveText';
import { StatusBarButton } from '../connection/StatusBarButton';

/** The status bar's link to the device that the phone acts as. */
export function SlaveIndicator(): ReactElement | null {
  const navigation = useNavigation();
  const { status, profileId, slaveIds } = useStore(useServices().slaveServer);
  if (status === 'stopped' || profileId === null) {
    return null;
  }
  return (
    <StatusBarButton
      color="warning"
      label={status === 'listening' ? 'Listening first' : describeServedSlaves(slaveIds)}
      onPress={() => navigation.navigate('Slave', { profileId }, { pop: true })}
    />
  );
}
