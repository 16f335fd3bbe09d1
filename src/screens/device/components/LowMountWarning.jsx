import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import { useFormatter } from '../../../context/FormatterContext';
import { selectRecentMeasurements } from '../../../store/api';
import { useProfile } from '../../../store/hooks';

const LowMountWarning = ({ mountHeightCm }) => {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const measurementsByProfile = useSelector(selectRecentMeasurements);
  const [tallest] = Object.values(measurementsByProfile)
    .flatMap(measurements => measurements.slice(0, 1))
    .sort((a, b) => b.heightCm - a.heightCm);
  const profile = useProfile(tallest?.profileId);

  if (!profile || mountHeightCm === null || mountHeightCm > tallest.heightCm) {
    return null;
  }
  return (
    <Banner
      title={t('device.lowMount.title', { name: profile.name })}
      message={t('device.lowMount.message', {
        height: formatHeight(tallest.heightCm),
      })}
    />
  );
};

export default LowMountWarning;
