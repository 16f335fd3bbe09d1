import { Text, View } from 'react-native';
import { getInitial } from '../rules/profile';

// White on a profile colour reaches only the 3:1 contrast of large bold text.
const MIN_FONT_SIZE = 19;

const Avatar = ({ profile, size = 48 }) => (
  <View
    aria-hidden
    className="items-center justify-center rounded-full"
    style={{ width: size, height: size, backgroundColor: profile.color }}
  >
    <Text
      allowFontScaling={false}
      className="font-sans-bold text-white"
      style={{ fontSize: Math.max(MIN_FONT_SIZE, size * 0.42) }}
    >
      {getInitial(profile.name)}
    </Text>
  </View>
);

export default Avatar;
