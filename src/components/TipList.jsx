import { View } from 'react-native';
import { faCheck } from '../constants/icons';
import AppText from './AppText';
import Icon from './Icon';

const TipList = ({ tips }) => (
  <View className="gap-2">
    {tips.map(tip => (
      <View key={tip} className="flex-row gap-2.5">
        <View className="pt-[3px]">
          <Icon icon={faCheck} tone="primaryText" size={15} />
        </View>
        <AppText className="shrink">{tip}</AppText>
      </View>
    ))}
  </View>
);

export default TipList;
