import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';

export function DeletedProfileState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="gauge-empty"
      title="This profile was deleted"
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
