import { View } from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';

/** With `onPress`, the row is a control and takes Touchable's props. */
const ListRow = ({
  title,
  subtitle,
  leading,
  trailing,
  isHighlighted = false,
  ...touchableProps
}) => {
  const Surface = touchableProps.onPress ? Touchable : View;
  return (
    <Surface
      className={`min-h-14 flex-row items-center gap-3 px-4 py-1.5 ${isHighlighted ? 'bg-primaryTint' : 'bg-card'}`}
      {...touchableProps}
    >
      {leading}
      <View className="flex-1 py-1.5">
        <AppText variant="medium">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Surface>
  );
};

export default ListRow;
