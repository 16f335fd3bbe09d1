import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../context/ThemeContext';
import GradientBackground from './GradientBackground';

/** A full-screen background with a centred column inside the safe area. */
const Page = ({ gradientStops, children }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const defaultStops = [
    [0.25, colors.pageTop],
    [1, colors.pageBottom],
  ];

  return (
    <View className="flex-1 bg-pageTop">
      <GradientBackground stops={gradientStops ?? defaultStops} />
      <View
        className="w-full max-w-content flex-1 self-center"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {children}
      </View>
    </View>
  );
};

export default Page;
