import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SPRING = { stiffness: 700, damping: 40, mass: 0.7 };
const FILL_PARENT = { flexGrow: 1 };

/**
 * The base of every control: a role, and feedback while pressed.
 * `containerClassName` positions it; `className` and `style` draw its surface.
 */
const Touchable = ({
  label,
  role = 'button',
  containerClassName = '',
  className = '',
  style,
  children,
  ...pressableProps
}) => {
  const scaleDelta = useReducedMotion() ? 0 : 0.03;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.value,
    transform: [{ scale: 1 - scaleDelta * pressProgress.value }],
  }));

  return (
    <Pressable
      role={role}
      aria-label={label}
      className={containerClassName}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      {...pressableProps}
    >
      <Animated.View style={[FILL_PARENT, pressStyle]}>
        <View className={`grow ${className}`} style={style}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
};

export default Touchable;
