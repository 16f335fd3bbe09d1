import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import IconButton from '../../components/IconButton';
import TabPage from '../../components/TabPage';
import { faBell, faLightbulb, faPlus } from '../../constants/icons';
import { ROUTES } from '../../constants/routes';
import { selectReminders } from '../../store/api';
import ReminderCard from './components/ReminderCard';
import SyncBanner from './components/SyncBanner';

const Reminders = ({ navigation }) => {
  const { t } = useTranslation();
  const reminders = useSelector(selectReminders);

  const addReminder = () => navigation.navigate(ROUTES.REMINDER_EDIT);

  return (
    <TabPage
      title={t('reminders.title')}
      accessory={
        <IconButton
          label={t('reminders.add')}
          icon={faPlus}
          isTinted
          onPress={addReminder}
        />
      }
    >
      {/* Permission is first requested on saving, so no banner shows before. */}
      {reminders.length === 0 ? (
        <EmptyState
          icon={faBell}
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
          action={{ label: t('reminders.empty.action'), onPress: addReminder }}
        />
      ) : (
        <SyncBanner />
      )}
      {reminders.map(reminder => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
      <Footnote icon={faLightbulb} text={t('reminders.tip')} />
    </TabPage>
  );
};

export default Reminders;
