import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import UndoBar from '../../components/UndoBar';
import FloatingBar from './FloatingBar';

const TabLayout = ({ navigation, route, children }) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View className="flex-1">
      {children}
      <View
        pointerEvents="box-none"
        className="absolute w-full max-w-[480px] gap-2 self-center px-4"
        style={{ bottom: Math.max(insets.bottom, 14) }}
      >
        {isFocused ? <UndoBar /> : null}
        <FloatingBar navigation={navigation} currentRoute={route.name} />
      </View>
    </View>
  );
};

export default TabLayout;
