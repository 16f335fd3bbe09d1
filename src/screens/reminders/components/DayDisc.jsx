import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import { useFormatter } from '../../../context/FormatterContext';
import { listWeekdays } from '../../../rules/reminders';
import { selectSystemLocale } from '../../../store/settings/settingsSlice';

/** Returns the seven weekdays, starting on the phone's first day of the week. */
export const useWeekdays = () =>
  listWeekdays(useSelector(selectSystemLocale).firstWeekday);

const DayDisc = ({ weekday, isSelected, isMuted = false }) => {
  const { formatWeekday } = useFormatter();
  const selectedSurface = isMuted
    ? 'border-outline bg-inset'
    : 'border-primary bg-primaryTint';

  return (
    <View
      className={`aspect-square w-[38px] shrink items-center justify-center self-center rounded-full border-2 ${isSelected ? selectedSurface : 'border-inset bg-inset'}`}
    >
      <AppText
        variant="captionStrong"
        tone={isSelected && !isMuted ? 'primaryText' : 'muted'}
        allowFontScaling={false}
      >
        {formatWeekday(weekday, 'weekdayMinimal')}
      </AppText>
    </View>
  );
};

export default DayDisc;
