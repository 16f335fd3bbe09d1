import { Text, View } from 'react-native';
import { faUser } from '../constants/icons';
import { getInitial } from '../rules/profile';
import Icon from './Icon';

// White on a profile colour reaches only the 3:1 contrast of large bold text.
const MIN_FONT_SIZE = 19;

const Avatar = ({ profile, size = 48 }) => (
  <View
    aria-hidden
    className="items-center justify-center rounded-full"
    style={{ width: size, height: size, backgroundColor: profile.color }}
  >
    {profile.name.trim() === '' ? (
      <Icon icon={faUser} tone="white" size={size / 2} />
    ) : (
      <Text
        allowFontScaling={false}
        className="font-sans-bold text-white"
        style={{ fontSize: Math.max(MIN_FONT_SIZE, size * 0.42) }}
      >
        {getInitial(profile.name)}
      </Text>
    )}
  </View>
);

export default Avatar;
