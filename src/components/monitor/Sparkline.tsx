import { useMemo, type ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { colors, type TextColor } from '../../constants/colors';
import { useTrend } from '../../hooks/useTrend';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { selectDefaultWindow } from '../../models/trend/trend';
import { createSparklinePath } from '../../models/trend/trendChart';

const HEIGHT = 20;
const VIEW_BOX_SIZE = 1000;

interface Props {
  profile: Profile;
  register: RegisterDef;
  color: TextColor;
}

export function Sparkline({ profile, register, color }: Props): ReactElement {
  const registers = useMemo(() => [register], [register]);
  const { series } = useTrend(profile.id, registers, selectDefaultWindow(profile.pollMs));
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      preserveAspectRatio="none"
    >
      <Path
        d={createSparklinePath(series[0].buckets, VIEW_BOX_SIZE)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}
