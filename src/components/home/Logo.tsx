import Svg, { Path } from 'react-native-svg';

import { fixedColors, schemeColors } from '@/theme/colors';
import { HEART_PATH, LOGO_SIZE, TALLY_PATH, TALLY_STROKE_WIDTH } from '@/theme/logo';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Path d={HEART_PATH} fill={fixedColors.white} />
      <Path
        d={TALLY_PATH}
        stroke={schemeColors.light.primary}
        strokeWidth={TALLY_STROKE_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
