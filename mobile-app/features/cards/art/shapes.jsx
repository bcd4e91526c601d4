import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const createTransform = ({ x = 0, y = 0, scale = 1, angle = 0 }) =>
  `translate(${x} ${y}) rotate(${angle}) scale(${scale})`;

/** Positions `children`, which are drawn around the origin. */
export function Positioned({ children, opacity, ...position }) {
  return (
    <G transform={createTransform(position)} opacity={opacity}>
      {children}
    </G>
  );
}

export function Heart({ fill, ...position }) {
  return (
    <Positioned {...position}>
      <Path
        d="M0 9C-4 5.5-10 1.8-10-3.6c0-5.9 7.4-7.4 10-2.4 2.6-5 10-3.5 10 2.4C10 1.8 4 5.5 0 9Z"
        fill={fill}
      />
    </Positioned>
  );
}

export function Sparkle({ fill, ...position }) {
  return (
    <Positioned {...position}>
      <Path d="M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6Z" fill={fill} />
    </Positioned>
  );
}

/** Draws a dot for each `[x, y, radius]` of `points`. */
export function Dots({ points, fill }) {
  return points.map(([x, y, radius]) => (
    <Circle key={`${x},${y}`} cx={x} cy={y} r={radius} fill={fill} />
  ));
}

function Stem() {
  return (
    <>
      <Path d="M0 0Q3 50 0 120" fill="none" stroke="#4E9A6E" strokeWidth={3} />
      <Path d="M1 66Q4 40 24 32Q22 58 1 66ZM1 82Q-4 58-22 52Q-20 76 1 82Z" fill="#6DB588" />
    </>
  );
}

export function Tulip({ fill, backFill, ...position }) {
  return (
    <Positioned {...position}>
      <Stem />
      <Path d="M-9-10Q-6-22 0-26Q6-22 9-10Z" fill={backFill} />
      <Path d="M-15-22Q-5-20 0-11Q5-20 15-22C19-2 12 9 0 9S-19-2-15-22Z" fill={fill} />
    </Positioned>
  );
}

export function Daisy(position) {
  return (
    <Positioned {...position}>
      <Stem />
      {[0, 36, 72, 108, 144].map((angle) => (
        <Ellipse key={angle} rx={4.5} ry={19} transform={`rotate(${angle})`} fill="#FFFFFF" />
      ))}
      <Circle r={7} fill="#F7B32B" />
    </Positioned>
  );
}

export function Cork() {
  return <Rect x={-7} y={-68} width={14} height={17} rx={3} fill="#C08A55" />;
}

/** An upright bottle with a rolled message inside, without its cork. */
export function Bottle() {
  return (
    <>
      <Path
        d="M-9-54h18v18c0 8 17 10 17 28v56q0 12-12 12h-28q-12 0-12-12V-8c0-18 17-20 17-28Z"
        fill="#A9E4DA"
        stroke="#6BC2B8"
        strokeWidth={2}
      />
      <Rect x={-12} y={-58} width={24} height={7} rx={3.5} fill="#6BC2B8" />
      <Positioned y={16} angle={10}>
        <Rect x={-8} y={-32} width={16} height={66} rx={3} fill="#FFF4D9" />
        <Ellipse cy={-31} rx={8} ry={3} fill="#E8CF9C" />
        <Rect x={-8} y={-2} width={16} height={4} fill="#E0526F" />
        <Heart scale={0.6} fill="#D6336C" />
      </Positioned>
      <Path
        d="M-19-4v34"
        stroke="#FFFFFF"
        strokeOpacity={0.7}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
}
