import { View } from 'react-native';
import { faTriangleExclamation } from '../constants/icons';
import AppText from './AppText';
import Icon from './Icon';
import { useAnnouncement } from './useAnnouncement';

/** A caution with its remedy. `children` are its buttons. */
const Banner = ({ icon = faTriangleExclamation, title, message, children }) => {
  useAnnouncement(`${title} ${message}`);
  return (
    <View role="alert" className="gap-3 rounded-card bg-cautionTint p-4">
      <View className="flex-row gap-3">
        <Icon icon={icon} tone="caution" size={20} />
        <View className="flex-1 gap-0.5">
          <AppText variant="strong" tone="caution">
            {title}
          </AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
};

export default Banner;
