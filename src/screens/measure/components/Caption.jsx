import { View } from 'react-native';
import AppText from '../../../components/AppText';

/** The headline and detail line under the ring. */
const Caption = ({ title, message, tone = 'ink' }) => (
  <View className="gap-1">
    <AppText variant="subtitle" tone={tone} className="text-center">
      {title}
    </AppText>
    {message ? (
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
    ) : null}
  </View>
);

export default Caption;
