import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;

/** A switch in the app's palette, with a full 44-point target. */
const Toggle = ({ label, isOn, onPress }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      className="h-11 justify-center px-1"
    >
      <View
        className={`w-[52px] items-start rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-outline'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[26px] w-[26px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
};

export default Toggle;
