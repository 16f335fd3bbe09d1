import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { faBell, faBellSlash, faChevronRight } from '../../../constants/icons';
import { ROUTES } from '../../../constants/routes';
import { useFormatter } from '../../../context/FormatterContext';
import { findNextReminder, getNextFireTime } from '../../../rules/reminders';
import { selectReminders } from '../../../store/api';
import { useProfile } from '../../../store/hooks';
import { selectSyncStatus } from '../../../store/reminders/remindersSlice';
import { joinDetails } from '../../../utils/joinDetails';

const NextReminderCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeOfDay, formatUpcomingDay } = useFormatter();
  const reminder = findNextReminder(useSelector(selectReminders), Date.now());
  const profile = useProfile(reminder?.profileId);
  const isSynced = useSelector(selectSyncStatus) === 'synced';
  if (reminder === null) {
    return null;
  }

  const schedule = t('home.reminderSchedule', {
    day: formatUpcomingDay(getNextFireTime(reminder, Date.now())),
    time: formatTimeOfDay(reminder.time),
  });

  return (
    <RowGroup>
      <ListRow
        title={t('home.nextReminder')}
        subtitle={joinDetails(
          isSynced ? schedule : t('reminders.notScheduled'),
          profile?.name,
        )}
        leading={
          <Icon
            icon={isSynced ? faBell : faBellSlash}
            tone={isSynced ? 'primaryText' : 'caution'}
            size={22}
          />
        }
        trailing={<Icon icon={faChevronRight} tone="primaryText" size={14} />}
        isHighlighted
        onPress={() => navigation.navigate(ROUTES.REMINDERS)}
      />
    </RowGroup>
  );
};

export default NextReminderCard;
