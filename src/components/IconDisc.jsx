import { View } from 'react-native';
import Icon from './Icon';

const BACKGROUND_CLASSES = {
  primaryText: 'bg-primaryTint',
  caution: 'bg-cautionTint',
  danger: 'bg-dangerTint',
};

const IconDisc = ({ icon, size, tone = 'primaryText' }) => (
  <View
    className={`items-center justify-center rounded-full ${BACKGROUND_CLASSES[tone]}`}
    style={{ width: size, height: size }}
  >
    <Icon icon={icon} tone={tone} size={Math.round(size * 0.44)} />
  </View>
);

export default IconDisc;
