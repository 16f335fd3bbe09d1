import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import { faBatteryQuarter } from '../../../constants/icons';
import { selectIsBatteryLow } from '../../../store/device/deviceSlice';

const LowBatteryWarning = () => {
  const { t } = useTranslation();
  return useSelector(selectIsBatteryLow) ? (
    <Banner
      icon={faBatteryQuarter}
      title={t('battery.lowTitle')}
      message={t('battery.lowMessage')}
    />
  ) : null;
};

export default LowBatteryWarning;
