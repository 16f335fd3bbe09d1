import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import TipList from '../../../components/TipList';
import { faMagnifyingGlass } from '../../../constants/icons';

const NoDeviceFound = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={faMagnifyingGlass}
      title={t('device.notFound.title')}
      message={t('device.notFound.message')}
      action={{ label: t('action.retry'), onPress: onRetry }}
    >
      <TipList
        tips={[
          t('device.notFound.powerTip'),
          t('device.notFound.distanceTip'),
          t('device.notFound.mountTip'),
        ]}
      />
    </EmptyState>
  );
};

export default NoDeviceFound;
