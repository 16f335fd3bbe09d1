import { Keyboard, View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { getUnderlineClass } from './Field';

/** An underlined value that opens a picker sheet. */
const PickerButton = ({
  label,
  text,
  isPlaceholder = false,
  icon,
  error,
  onPress,
  accessory,
}) => {
  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <View className={`flex-row items-center ${getUnderlineClass({ error })}`}>
      <Touchable
        label={`${label}, ${text}`}
        onPress={handlePress}
        containerClassName="flex-1"
        className="min-h-11 flex-row items-center gap-3"
      >
        <Icon icon={icon} tone="primaryText" />
        <AppText
          variant="input"
          tone={isPlaceholder ? 'muted' : 'ink'}
          className="flex-1"
        >
          {text}
        </AppText>
      </Touchable>
      {accessory}
    </View>
  );
};

export default PickerButton;
