import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { faChevronRight } from '../../../constants/icons';

const SettingRow = ({ icon, value, control, ...rowProps }) => (
  <ListRow
    leading={<Icon icon={icon} tone="primaryText" size={21} />}
    trailing={
      control ?? (
        <View className="max-w-[50%] flex-row items-center gap-1.5">
          <AppText variant="caption" tone="muted" className="shrink text-right">
            {value}
          </AppText>
          {rowProps.onPress ? (
            <Icon icon={faChevronRight} tone="muted" size={14} />
          ) : null}
        </View>
      )
    }
    {...rowProps}
  />
);

export default SettingRow;
