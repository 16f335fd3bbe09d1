import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import OpenSettingsButton from '../../../components/OpenSettingsButton';
import { faBellSlash } from '../../../constants/icons';
import { selectSyncStatus } from '../../../store/reminders/remindersSlice';
import { syncNotifications } from '../../../store/reminders/syncNotifications';

const SyncBanner = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectSyncStatus);
  if (status === 'synced') {
    return null;
  }

  return (
    <Banner
      icon={faBellSlash}
      title={t(`reminders.banner.${status}.title`)}
      message={t(`reminders.banner.${status}.message`)}
    >
      {status === 'denied' ? (
        <OpenSettingsButton />
      ) : (
        <Button
          label={t('action.retry')}
          variant="secondary"
          isCompact
          onPress={() => dispatch(syncNotifications())}
        />
      )}
    </Banner>
  );
};

export default SyncBanner;
