import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TextColor } from '../../constants/colors';
import { AppIcon, type IconName } from '../common/AppIcon';
import { TitleAndDetail } from '../common/TitleAndDetail';
import { RowGroup, rowStyles } from '../form/RowGroup';

interface Props {
  icon: IconName;
  color: TextColor;
  title: string;
  detail: string;
}

/** Shows the result of comparing or writing one register. */
export function ResultRow({ icon, color, title, detail }: Props): ReactElement {
  return (
    <RowGroup>
      <View accessible aria-label={`${title}, ${detail}`} style={rowStyles.content}>
        <AppIcon name={icon} color={color} />
        <TitleAndDetail title={title} detail={detail} />
      </View>
    </RowGroup>
  );
}
