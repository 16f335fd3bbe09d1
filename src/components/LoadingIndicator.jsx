import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../context/ThemeContext';
import AppText from './AppText';

const LoadingIndicator = ({ label }) => (
  <View className="items-center gap-3 py-24">
    <ActivityIndicator
      aria-hidden
      size="large"
      color={useColors().primaryText}
    />
    <AppText tone="muted">{label}</AppText>
  </View>
);

export default LoadingIndicator;
