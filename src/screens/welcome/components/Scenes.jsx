import { Circle, G, Line, Path } from 'react-native-svg';
import {
  ILLUSTRATION_COLORS as COLORS,
  PROFILE_COLORS,
} from '../../../constants/palette';
import { Floor, Person, PottedSprig, WallWithSensor } from './SceneParts';

export const SCENE_VIEW_BOX = '0 0 300 300';

const ROUND_STROKE = {
  fill: 'none',
  stroke: COLORS.leaf,
  strokeWidth: 4,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

export const MountScene = () => (
  <G>
    <WallWithSensor />
    <Floor />
    <Path
      d="M155 70V260M145 82L155 70L165 82M145 248L155 260L165 248"
      {...ROUND_STROKE}
    />
    <Path
      d="M190 36Q197 45.5 190 55M202 30Q213 45.5 202 61M214 24Q229 45.5 214 67"
      {...ROUND_STROKE}
      opacity={0.55}
    />
    <PottedSprig x={232} scale={0.7} />
  </G>
);

export const FamilyScene = () => (
  <G>
    <Floor />
    <Path d="M62 140L136 92L224 42" {...ROUND_STROKE} strokeDasharray="1 9" />
    <Circle cx={62} cy={140} r={7} fill={PROFILE_COLORS.purple} />
    <Circle cx={136} cy={92} r={7} fill={PROFILE_COLORS.orange} />
    <Circle cx={224} cy={42} r={7} fill={PROFILE_COLORS.blue} />
    <Person x={62} scale={0.78} shirtColor={PROFILE_COLORS.purple} hasBunches />
    <Person x={136} scale={1.1} shirtColor={PROFILE_COLORS.orange} />
    <Person
      x={226}
      scale={1.42}
      shirtColor={PROFILE_COLORS.blue}
      skinColor={COLORS.skinDeep}
    />
  </G>
);

export const MeasureScene = () => (
  <G>
    <Path d="M155 55L186 138H124Z" fill={COLORS.leaf} opacity={0.2} />
    <WallWithSensor />
    <Floor />
    <Line
      x1={155}
      x2={155}
      y1={66}
      y2={128}
      {...ROUND_STROKE}
      stroke={COLORS.forest}
      strokeWidth={3}
      strokeDasharray="1 8"
    />
    <Person x={155} shirtColor={PROFILE_COLORS.orange} />
    <PottedSprig x={236} />
  </G>
);
