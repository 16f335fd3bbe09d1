import { useMemo, useState } from 'react';
import { View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';
import { useSelector } from 'react-redux';
import { FONTS } from '../../constants/fonts';
import { faChevronLeft, faChevronRight } from '../../constants/icons';
import { useColors } from '../../context/ThemeContext';
import { getIsoDate, getLocalTimestamp } from '../../rules/dates';
import {
  selectLanguage,
  selectSystemLocale,
} from '../../store/settings/settingsSlice';
import Icon from '../Icon';

const COMPONENTS = {
  IconPrev: <Icon icon={faChevronLeft} />,
  IconNext: <Icon icon={faChevronRight} />,
};

const createStyles = colors => {
  const target = {
    minWidth: 44,
    minHeight: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  };
  const selector = {
    ...target,
    paddingHorizontal: 12,
    backgroundColor: colors.inset,
  };
  const label = { fontFamily: FONTS.medium, fontSize: 15, color: colors.ink };
  const selected = { backgroundColor: colors.primary };
  const selectedLabel = { color: colors.onPrimary };

  return {
    button_prev: target,
    button_next: target,
    month_selector: selector,
    month_selector_label: label,
    year_selector: selector,
    year_selector_label: label,
    weekday_label: { ...label, fontSize: 13, color: colors.muted },
    day: target,
    day_label: label,
    month: target,
    month_label: label,
    year: target,
    year_label: label,
    today: { borderWidth: 1, borderColor: colors.primary },
    selected,
    selected_label: selectedLabel,
    selected_month: selected,
    selected_month_label: selectedLabel,
    active_year: selected,
    active_year_label: selectedLabel,
    disabled: { opacity: 0.35 },
  };
};

/** Picks an ISO date up to today. With no value it starts at the year. */
const Calendar = ({ value, onChange }) => {
  const colors = useColors();
  const language = useSelector(selectLanguage);
  const { firstWeekday } = useSelector(selectSystemLocale);
  const styles = useMemo(() => createStyles(colors), [colors]);
  const [maxDate] = useState(() =>
    getLocalTimestamp(getIsoDate(Date.now()), '23:59'),
  );

  return (
    <View className="w-full max-w-[400px] self-center px-1">
      <DateTimePicker
        mode="single"
        date={value === null ? undefined : getLocalTimestamp(value)}
        initialView={value === null ? 'year' : 'day'}
        maxDate={maxDate}
        locale={language}
        firstDayOfWeek={firstWeekday}
        onChange={({ date }) => onChange(getIsoDate(date))}
        components={COMPONENTS}
        styles={styles}
      />
    </View>
  );
};

export default Calendar;
