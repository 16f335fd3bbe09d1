import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

const Footnote = ({ icon, text }) => (
  <View className="flex-row gap-2.5 px-1.5 py-1">
    <Icon icon={icon} tone="primaryText" />
    <AppText variant="caption" tone="muted" className="flex-1">
      {text}
    </AppText>
  </View>
);

export default Footnote;
