import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useStartCooldown } from '../context/PressCooldownContext';

const SPRING = { stiffness: 700, damping: 40, mass: 0.7 };
const FILL_PARENT = { flexGrow: 1 };

/**
 * The base of every control: a role, and feedback while pressed.
 * `containerClassName` positions it; `className` and `style` draw its surface.
 * Set `isStretched` only when the parent fixes the height: on a phone, Yoga expands
 * an auto-sized parent of a growing child to all available space.
 */
const Touchable = ({
  label,
  role = 'button',
  containerClassName = '',
  className = '',
  style,
  isStretched = false,
  onPress,
  children,
  ...pressableProps
}) => {
  const startCooldown = useStartCooldown();
  const scaleDelta = useReducedMotion() ? 0 : 0.03;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.value,
    transform: [{ scale: 1 - scaleDelta * pressProgress.value }],
  }));

  const handlePress = () => {
    startCooldown();
    onPress();
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      className={containerClassName}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      {...pressableProps}
    >
      <Animated.View style={[isStretched && FILL_PARENT, pressStyle]}>
        <View
          className={`${isStretched ? 'grow' : ''} ${className}`}
          style={style}
        >
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
};

export default Touchable;
