import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { colors } from '../../constants/colors';
import { cardStyles } from './cardStyles';
import { TitleAndDetail } from './TitleAndDetail';

interface Props {
  title: string;
  detail: string;
  /** It runs from 0 to 1. */
  progress: number;
}

export function ProgressRow({ title, detail, progress }: Props): ReactElement {
  const percentText = `${Math.floor(100 * progress)}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${title}, ${detail}, ${percentText}`}
      style={[cardStyles.step, cardStyles.stepContent]}
    >
      <TitleAndDetail title={title} detail={detail} />
      <Circle
        size={46}
        thickness={3}
        borderWidth={0}
        animated={false}
        progress={progress}
        color={colors.accent}
        unfilledColor={colors.divider}
        showsText
        allowFontScaling={false}
        formatText={() => percentText}
        textStyle={styles.percent}
      />
    </View>
  );
}

const styles = StyleSheet.create({ percent: { fontSize: 12, fontWeight: '500' } });
