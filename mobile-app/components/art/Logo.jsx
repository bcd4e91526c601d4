import { G, Path, Svg } from 'react-native-svg';
import { LOGO } from '../../constants/logo.js';

export function Logo({ size, color, ground }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={LOGO.heart} fill={color} />
      <G fill="none" strokeLinecap="round">
        <Path d={LOGO.road} stroke={color} strokeWidth={LOGO.roadWidth} />
        <Path
          d={LOGO.road}
          stroke={ground}
          strokeWidth={LOGO.lineWidth}
          strokeDasharray={LOGO.lineDashes}
        />
      </G>
    </Svg>
  );
}
