import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { faCircleCheck, faWifi } from '../../../constants/icons';
import { useColors } from '../../../context/ThemeContext';
import { joinDetails } from '../../../utils/joinDetails';

const BAR_HEIGHT_CLASSES = ['h-1.5', 'h-3', 'h-[18px]'];
const BAR_COUNTS = { weak: 1, fair: 2, strong: 3 };

const SignalBars = ({ signal }) => (
  <View className="w-5 flex-row items-end justify-between">
    {BAR_HEIGHT_CLASSES.map((height, index) => (
      <View
        key={height}
        className={`w-[5px] rounded-full ${height} ${index < BAR_COUNTS[signal] ? 'bg-primaryText' : 'bg-border'}`}
      />
    ))}
  </View>
);

/** @param {string | null} status The connection status, if it is this device's. */
const DeviceRow = ({ device, status, isSelected, onPress }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const { name, signal } = device;

  const indicatorsByStatus = {
    connecting: <ActivityIndicator aria-hidden color={colors.primaryText} />,
    connected: <Icon icon={faCircleCheck} tone="primaryText" size={24} />,
  };

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        signal && t(`device.signal.${signal}`),
        status && t(`device.status.${status}`),
      )}
      leading={
        signal ? (
          <SignalBars signal={signal} />
        ) : (
          <Icon icon={faWifi} tone="primaryText" size={20} />
        )
      }
      trailing={indicatorsByStatus[status]}
      isHighlighted={isSelected}
      onPress={onPress}
    />
  );
};

export default DeviceRow;
