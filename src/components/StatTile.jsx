import { View } from 'react-native';
import { faChevronRight } from '../constants/icons';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const StatTile = ({ value, caption, onPress }) => (
  <View className="flex-1">
    <Card
      className="grow px-3.5 py-3"
      {...(onPress && {
        onPress,
        containerClassName: 'grow',
        isStretched: true,
      })}
    >
      <View className="flex-row items-center gap-1.5">
        <AppText variant="figure" className="shrink">
          {value}
        </AppText>
        {onPress ? (
          <View>
            <Icon icon={faChevronRight} tone="muted" size={14} />
          </View>
        ) : null}
      </View>
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
    </Card>
  </View>
);

export default StatTile;
