import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextColor } from '../../constants/colors';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { RowGroup, rowStyles } from '../form/RowGroup';

interface Props {
  icon: IconName;
  color: TextColor;
  title: string;
  detail: string;
}

/** One register and what became of it. */
export function ResultRow({ icon, color, title, detail }: Props): ReactElement {
  return (
    <RowGroup>
      <View accessible aria-label={`${title}, ${detail}`} style={rowStyles.content}>
        <AppIcon name={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
