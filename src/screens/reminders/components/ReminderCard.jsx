import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Toggle from '../../../components/Toggle';
import { ROUTES } from '../../../constants/routes';
import { useFormatter } from '../../../context/FormatterContext';
import { getNextFireTime } from '../../../rules/reminders';
import { useProfile } from '../../../store/hooks';
import { selectSyncStatus } from '../../../store/reminders/remindersSlice';
import { joinDetails } from '../../../utils/joinDetails';
import { useSaveReminder } from '../useSaveReminder';
import DayDisc, { useWeekdays } from './DayDisc';

const ReminderCard = ({ reminder }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeOfDay, formatUpcomingDay, formatWeekday } = useFormatter();
  const saveReminder = useSaveReminder();
  const weekdays = useWeekdays();
  const profile = useProfile(reminder.profileId);
  const isSynced = useSelector(selectSyncStatus) === 'synced';
  const { enabled } = reminder;

  const describeNextFire = () => {
    if (!enabled) {
      return t('reminders.off');
    }
    const day = formatUpcomingDay(getNextFireTime(reminder, Date.now()));
    return isSynced
      ? t('reminders.next', { day })
      : t('reminders.notScheduled');
  };

  const time = formatTimeOfDay(reminder.time);
  const details = joinDetails(
    profile?.name ?? t('reminders.anyone'),
    describeNextFire(),
  );
  const dayNames = reminder.weekdays.map(day => formatWeekday(day, 'weekday'));

  // The switch is a sibling of the card: a screen reader cannot reach a control
  // nested in another.
  return (
    <View>
      <Card
        label={[time, ...dayNames, details].join(', ')}
        onPress={() => navigation.navigate(ROUTES.REMINDER_EDIT, { reminder })}
        className="gap-3 p-4"
      >
        <View className="pr-16">
          <AppText variant="hero" tone={enabled ? 'ink' : 'muted'}>
            {time}
          </AppText>
          <AppText variant="caption" tone="muted">
            {details}
          </AppText>
        </View>
        <View className="max-w-[340px] flex-row justify-between gap-1">
          {weekdays.map(weekday => (
            <DayDisc
              key={weekday}
              weekday={weekday}
              isSelected={reminder.weekdays.includes(weekday)}
              isMuted={!enabled}
            />
          ))}
        </View>
      </Card>
      <View className="absolute right-3 top-3">
        <Toggle
          label={t('reminders.toggle', { time })}
          isOn={enabled}
          onPress={() => saveReminder({ ...reminder, enabled: !enabled })}
        />
      </View>
    </View>
  );
};

export default memo(ReminderCard);
