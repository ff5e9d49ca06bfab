import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayMode } from '../../models/terminal/logText';
import type { ButtonAction } from '../common/AppButton';
import type { IconName } from '../common/AppIcon';
import { AppIconButton } from '../common/AppIconButton';
import type { ChoiceProps } from '../form/options';
import { Segments } from '../form/Segments';
import { barStyles } from './barStyles';

export interface LogToolbarProps {
  display: ChoiceProps<DisplayMode>;
  actions: (ButtonAction & { icon: IconName })[];
}

export function LogToolbar({ display, actions }: LogToolbarProps): ReactElement {
  return (
    <View style={barStyles.row}>
      <Segments {...display} />
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <AppIconButton key={index} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginLeft: 'auto' } });
