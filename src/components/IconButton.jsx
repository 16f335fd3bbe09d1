import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ label, icon, onPress, isTinted = false }) => (
  <Touchable
    label={label}
    onPress={onPress}
    className={`h-11 w-11 items-center justify-center rounded-full ${isTinted ? 'bg-primaryTint' : ''}`}
  >
    <Icon icon={icon} size={21} tone={isTinted ? 'primaryText' : 'ink'} />
  </Touchable>
);

export default IconButton;
