import Svg, { Path } from 'react-native-svg';

import { SEAL_PATH, SEAL_VIEW_BOX } from '../seal';
import { useTheme } from '../theme';

export function SealMark({ size = 64 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={SEAL_VIEW_BOX}>
      <Path d={SEAL_PATH} fillRule="evenodd" fill={useTheme().tones.accent.fill} />
    </Svg>
  );
}
