import { Circle, G, Path, Svg } from 'react-native-svg';

export function KissCoin({ size = 20 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill="#E39A12" />
      <Circle cx={24} cy={22.8} r={22.4} fill="#FBC443" />
      <Circle cx={24} cy={23} r={18} fill="#FFDF85" stroke="#EDA922" strokeWidth={1.5} />
      <G transform="rotate(-12 24 23)">
        <Path
          d="M10.5 23c3.4-3.4 6.6-7.6 9.8-7.6 1.5 0 2.8.9 3.7 1.9.9-1 2.2-1.9 3.7-1.9 3.2 0 6.4 4.2 9.8 7.6-3.4 5.4-7.6 8.8-13.5 8.8S13.9 28.4 10.5 23Z"
          fill="#D6336C"
        />
        <Path
          d="M14.5 23c3.5-1.2 6.5-1.5 9.5-.3 3-1.2 6-.9 9.5.3-6 3.2-13 3.2-19 0Z"
          fill="#FFDF85"
        />
      </G>
    </Svg>
  );
}
