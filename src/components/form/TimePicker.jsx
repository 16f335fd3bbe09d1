import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinTimeOfDay, splitTimeOfDay } from '../../rules/dates';
import { selectSystemLocale } from '../../store/settings/settingsSlice';
import AppText from '../AppText';
import Wheel from './Wheel';

const createPaddedLabels = length =>
  Array.from({ length }, (_, index) => String(index).padStart(2, '0'));

const MINUTE_LABELS = createPaddedLabels(60);
const HOUR_LABELS_24 = createPaddedLabels(24);
const HOUR_LABELS_12 = Array.from({ length: 12 }, (_, index) =>
  String(index === 0 ? 12 : index),
);

/** Picks an HH:MM value on wheels that follow the phone's clock format. */
const TimePicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { uses24HourClock } = useSelector(selectSystemLocale);
  const { hours, minutes } = splitTimeOfDay(value);
  const hourOffset = !uses24HourClock && hours >= 12 ? 12 : 0;

  const changeTime = changes =>
    onChange(joinTimeOfDay({ hours, minutes, ...changes }));

  return (
    <View className="flex-row items-center justify-center">
      <View className="absolute inset-x-0 top-11 h-11 rounded-control bg-primaryTint" />
      <Wheel
        label={t('timePicker.hour')}
        itemLabels={uses24HourClock ? HOUR_LABELS_24 : HOUR_LABELS_12}
        selectedIndex={hours - hourOffset}
        onChange={index => changeTime({ hours: index + hourOffset })}
      />
      <AppText aria-hidden variant="title">
        :
      </AppText>
      <Wheel
        label={t('timePicker.minute')}
        itemLabels={MINUTE_LABELS}
        selectedIndex={minutes}
        onChange={index => changeTime({ minutes: index })}
      />
      {uses24HourClock ? null : (
        <Wheel
          label={t('timePicker.dayPeriod')}
          itemLabels={[t('timePicker.am'), t('timePicker.pm')]}
          selectedIndex={hourOffset / 12}
          onChange={index => changeTime({ hours: (hours % 12) + index * 12 })}
        />
      )}
    </View>
  );
};

export default TimePicker;
