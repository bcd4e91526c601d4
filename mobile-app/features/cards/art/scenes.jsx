// Each scene fills a 320 × 170 view box. Its subject lies in the middle square, for thumbnails.
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { Bottle, Cork, Daisy, Dots, Heart, Positioned, Sparkle, Tulip } from './shapes.jsx';

const GOLD = '#F6C85F';
const STAR_POINTS = [
  [22, 24, 1.4],
  [58, 58, 1],
  [96, 18, 1.2],
  [128, 40, 1],
  [204, 16, 1],
  [228, 62, 1.2],
  [300, 74, 1],
  [296, 16, 1.4],
  [16, 82, 1],
];

const Background = ({ fill }) => <Rect width={320} height={170} fill={fill} />;

export function ThanksScene() {
  return (
    <>
      <Background fill="#FFDCCB" />
      <Circle cx={160} cy={132} r={112} fill="#FFE8CF" />
      <Circle cx={160} cy={132} r={74} fill="#FFF2D2" />
      <Tulip x={36} y={112} angle={-10} scale={0.7} fill="#F59E6B" backFill="#E27C45" />
      <Daisy x={74} y={92} angle={-8} scale={0.8} />
      <Tulip x={116} y={72} angle={-12} scale={0.95} fill="#F585A5" backFill="#E0608A" />
      <Tulip x={204} y={74} angle={12} scale={0.95} fill="#F59E6B" backFill="#E27C45" />
      <Tulip x={160} y={56} scale={1.15} fill="#E2436F" backFill="#BD2A55" />
      <Daisy x={248} y={90} angle={8} scale={0.85} />
      <Tulip x={288} y={114} angle={10} scale={0.7} fill="#F585A5" backFill="#E0608A" />
      <Path d="M0 158Q80 142 160 156T320 152V170H0Z" fill="#8CC79F" />
      <Heart x={42} y={44} angle={-15} scale={0.9} fill="#F585A5" />
      <Heart x={84} y={26} angle={10} scale={0.5} fill="#E2436F" />
      <Heart x={244} y={30} angle={-8} scale={0.6} fill="#F585A5" />
      <Heart x={284} y={52} angle={18} scale={0.8} fill="#E2436F" />
    </>
  );
}

const Wave = ({ x, y, fill }) => (
  <Path
    d={`M${x} ${y}q20-12 40 0t40 0t40 0t40 0t40 0t40 0t40 0t40 0t40 0t40 0V170H${x}Z`}
    fill={fill}
  />
);

export function BottleScene() {
  return (
    <>
      <Background fill="#17375E" />
      <Ellipse cx={160} cy={124} rx={230} ry={72} fill="#1F4B78" />
      <Dots points={STAR_POINTS} fill="#FFF4D9" />
      <Circle cx={264} cy={40} r={27} fill="#FFF4D9" opacity={0.12} />
      <Circle cx={264} cy={40} r={18} fill="#FFF4D9" />
      <Dots
        points={[
          [258, 35, 3],
          [270, 46, 4],
        ]}
        fill="#EDDCB0"
      />
      <Sparkle x={56} y={32} fill={GOLD} />
      <Sparkle x={104} y={62} scale={0.6} fill={GOLD} />
      <Wave x={-30} y={108} fill="#21718F" />
      <Positioned x={158} y={92} angle={38}>
        <Cork />
        <Bottle />
      </Positioned>
      <Wave x={-6} y={130} fill="#2C94A6" />
      <Wave x={-48} y={152} fill="#63BFC0" />
    </>
  );
}

function HeartBalloon({ fill, ...position }) {
  return (
    <Positioned {...position}>
      <Path d="M0 26q-8 22 0 44t0 60" fill="none" stroke="#FFE1E8" strokeWidth={1.2} />
      <Path d="M0 24l-4 7h8Z" fill={fill} />
      <Heart scale={3} fill={fill} />
      <Path
        d="M-23-10q0-9 8-10"
        fill="none"
        stroke="#FFFFFF"
        strokeOpacity={0.75}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Positioned>
  );
}

export function ValentinesScene() {
  return (
    <>
      <Background fill="#A81543" />
      <Heart x={160} y={88} scale={13} fill="#BA2050" />
      <HeartBalloon x={44} y={70} angle={-10} scale={0.55} fill="#FF8FAB" />
      <HeartBalloon x={280} y={58} angle={10} scale={0.6} fill="#FFC9D6" />
      <HeartBalloon x={116} y={70} angle={-20} scale={0.9} fill="#FFC9D6" />
      <HeartBalloon x={204} y={72} angle={20} scale={0.9} fill="#FF8FAB" />
      <HeartBalloon x={160} y={50} scale={1.15} fill="#FF5478" />
      <Sparkle x={78} y={26} fill={GOLD} />
      <Sparkle x={238} y={24} scale={0.8} fill={GOLD} />
      <Sparkle x={252} y={108} scale={0.6} fill={GOLD} />
      <Dots
        points={[
          [6, 168, 36],
          [56, 174, 30],
          [104, 182, 28],
          [160, 188, 34],
          [216, 182, 28],
          [262, 172, 30],
          [314, 166, 38],
        ]}
        fill="#FFC9D6"
      />
    </>
  );
}

const BUNTING_COLORS = ['#F06595', GOLD, '#38C9A9', '#7C5CE0'];
const BUNTING_HEIGHTS = [11, 18, 22, 23, 21, 15];

function Bunting() {
  return (
    <>
      <Path d="M-4 6Q66 42 132 6" fill="none" stroke="#FFFFFF" strokeWidth={1.5} />
      {BUNTING_HEIGHTS.map((y, index) => (
        <Positioned key={index} x={10 + index * 21} y={y + 1} angle={22 - index * 8}>
          <Path d="M-8 0H8L0 17Z" fill={BUNTING_COLORS[index % BUNTING_COLORS.length]} />
        </Positioned>
      ))}
    </>
  );
}

function Candle({ x, fill }) {
  return (
    <Positioned x={x} y={54}>
      <Rect x={-2.5} width={5} height={22} rx={2} fill={fill} />
      <Path d="M0-16C7-7 5-2 0-2S-7-7 0-16Z" fill="#F7A12B" />
    </Positioned>
  );
}

export function BirthdayScene() {
  return (
    <>
      <Background fill="#DCD0FA" />
      <Circle cx={160} cy={112} r={88} fill="#EAE2FF" />
      <Positioned y={-6}>
        <Bunting />
      </Positioned>
      <Positioned x={192} y={-6}>
        <Bunting />
      </Positioned>
      <Dots
        points={[
          [34, 76, 3],
          [72, 122, 2.5],
          [250, 66, 2.5],
          [292, 118, 3],
        ]}
        fill="#F06595"
      />
      <Dots
        points={[
          [66, 62, 2.5],
          [24, 126, 3],
          [262, 128, 2.5],
          [296, 70, 2],
        ]}
        fill="#38C9A9"
      />
      <Sparkle x={50} y={100} scale={1.2} fill="#FFFFFF" />
      <Sparkle x={272} y={94} scale={1.2} fill="#FFFFFF" />
      <Rect y={154} width={320} height={16} fill="#BDA9F0" />
      <Candle x={142} fill="#38C9A9" />
      <Candle x={160} fill="#7C5CE0" />
      <Candle x={178} fill="#38C9A9" />
      <Rect x={124} y={74} width={72} height={42} rx={9} fill="#F78FB3" />
      <Path
        d="M124 88v-5q0-9 9-9h54q9 0 9 9v5q-9 12-18 0q-9 14-18 0q-9 12-18 0q-9 14-18 0Z"
        fill="#FFFBF2"
      />
      <Rect x={104} y={108} width={112} height={44} rx={10} fill="#E9588A" />
      <Path
        d="M104 123v-5q0-10 10-10h92q10 0 10 10v5q-8 12-16 0q-8 16-16 0q-8 12-16 0q-8 16-16 0q-8 12-16 0q-8 16-16 0q-8 12-16 0Z"
        fill="#FFFBF2"
      />
      <Dots
        points={[
          [120, 140, 2],
          [140, 141, 2],
          [160, 140, 2],
          [180, 141, 2],
          [200, 140, 2],
        ]}
        fill={GOLD}
      />
      <Rect x={92} y={150} width={136} height={7} rx={3.5} fill="#FFFFFF" />
    </>
  );
}

function Laurel(position) {
  return (
    <Positioned {...position}>
      <Path d="M0 0V-84" stroke="#7FB59C" strokeWidth={2} />
      {[-12, -32, -52, -72].map((y) => (
        <Path key={y} d={`M0 ${y}q2-16 17-19q0 16-17 19q-2-16-17-19q0 16 17 19Z`} fill="#7FB59C" />
      ))}
      <Path d="M0-80q-8-12 0-24q8 12 0 24Z" fill="#7FB59C" />
    </Positioned>
  );
}

export function AnniversaryScene() {
  return (
    <>
      <Background fill="#14463C" />
      <Circle cx={160} cy={88} r={76} fill="#1C574A" />
      <Dots points={STAR_POINTS} fill={GOLD} />
      <Laurel x={84} y={156} angle={-28} />
      <Laurel x={236} y={156} angle={28} />
      <Circle cx={139} cy={102} r={32} fill="none" stroke="#E0A83A" strokeWidth={8} />
      <Circle cx={181} cy={102} r={32} fill="none" stroke="#FBDD8E" strokeWidth={8} />
      <Path d="M150 71.9A32 32 0 0 1 168.5 89.5" fill="none" stroke="#E0A83A" strokeWidth={8} />
      <Heart x={160} y={42} scale={1.5} fill="#F585A5" />
      <Sparkle x={208} y={58} scale={1.4} fill="#FFF4D9" />
      <Sparkle x={114} y={56} scale={0.8} fill="#FFF4D9" />
    </>
  );
}
