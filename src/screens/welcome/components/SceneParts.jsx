import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as COLORS } from '../../../constants/palette';

const FLOOR_Y = 270;

const RULER_MARK_COUNT = 11;

export const Floor = () => (
  <Rect x={24} y={FLOOR_Y} width={252} height={6} rx={3} fill={COLORS.sand} />
);

export const WallWithSensor = () => (
  <G>
    <Rect x={64} y={28} width={26} height={244} rx={4} fill={COLORS.sand} />
    {Array.from({ length: RULER_MARK_COUNT }, (_, index) => (
      <Line
        key={index}
        x1={64}
        x2={index % 2 === 0 ? 79 : 73}
        y1={74 + index * 18}
        y2={74 + index * 18}
        stroke={COLORS.rulerMark}
        strokeWidth={2}
      />
    ))}
    <Rect x={80} y={34} width={96} height={23} rx={11.5} fill={COLORS.forest} />
    <Circle cx={155} cy={45.5} r={5} fill={COLORS.sprout} />
  </G>
);

/** Stands on the floor at `x`; 138 units tall at scale 1. */
export const Person = ({
  x,
  scale = 1,
  shirtColor,
  skinColor = COLORS.skin,
  hasBunches = false,
}) => (
  <G transform={`translate(${x} ${FLOOR_Y}) scale(${scale})`}>
    <Rect
      x={-16}
      y={-44}
      width={14}
      height={44}
      rx={6}
      fill={COLORS.trousers}
    />
    <Rect x={2} y={-44} width={14} height={44} rx={6} fill={COLORS.trousers} />
    <Path
      d="M-22 -76L-31 -44M22 -76L31 -44"
      stroke={skinColor}
      strokeWidth={10}
      strokeLinecap="round"
    />
    <Rect x={-23} y={-90} width={46} height={56} rx={15} fill={shirtColor} />
    {hasBunches ? (
      <G fill={COLORS.hair}>
        <Circle cx={-27} cy={-118} r={9} />
        <Circle cx={27} cy={-118} r={9} />
      </G>
    ) : null}
    <Circle cy={-111} r={24} fill={skinColor} />
    <Path
      d="M-25 -111C-27 -146 27 -146 25 -111Q8 -114 1 -125Q-8 -114 -25 -111Z"
      fill={COLORS.hair}
    />
    <Circle cx={-8} cy={-108} r={2.4} fill={COLORS.hair} />
    <Circle cx={8} cy={-108} r={2.4} fill={COLORS.hair} />
    <Path
      d="M-7 -100Q0 -93 7 -100"
      fill="none"
      stroke={COLORS.hair}
      strokeWidth={2}
      strokeLinecap="round"
    />
  </G>
);

export const PottedSprig = ({ x, scale = 1 }) => (
  <G transform={`translate(${x} ${FLOOR_Y}) scale(${scale})`}>
    <Line y1={-26} y2={-78} stroke={COLORS.forest} strokeWidth={4} />
    <Path d="M0 -50Q-24 -48 -25 -73Q1 -74 0 -50Z" fill={COLORS.leaf} />
    <Path d="M0 -70Q25 -68 26 -94Q-1 -95 0 -70Z" fill={COLORS.leaf} />
    <Path d="M-18 -29H18L13 0H-13Z" fill={COLORS.pot} />
  </G>
);
