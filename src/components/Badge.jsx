import { View } from 'react-native';
import AppText from './AppText';

const Badge = ({ text, isHighlighted }) => (
  <View
    className={`rounded-full px-2 py-0.5 ${isHighlighted ? 'bg-primaryTint' : 'bg-inset'}`}
  >
    <AppText variant="badge" tone={isHighlighted ? 'primaryText' : 'muted'}>
      {text}
    </AppText>
  </View>
);

export default Badge;
