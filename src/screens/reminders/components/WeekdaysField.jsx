import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Field from '../../../components/form/Field';
import Touchable from '../../../components/Touchable';
import { useFormatter } from '../../../context/FormatterContext';
import { toggleItem } from '../../../utils/toggleItem';
import DayDisc, { useWeekdays } from './DayDisc';

// Narrower windows cannot fit seven 44-point targets in the card.
const MIN_SINGLE_ROW_WIDTH = 360;

const WeekdaysField = () => {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const weekdays = useWeekdays();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  const { field, fieldState } = useController({
    name: 'weekdays',
    rules: { validate: days => days.length > 0 || t('reminderForm.noDays') },
  });

  return (
    <Field label={t('reminderForm.days')} error={fieldState.error}>
      <View className="-mx-2 flex-row flex-wrap">
        {weekdays.map(weekday => (
          <Touchable
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'weekday')}
            aria-checked={field.value.includes(weekday)}
            onPress={() => field.onChange(toggleItem(field.value, weekday))}
            containerClassName={isSingleRow ? 'flex-1' : 'w-1/4'}
            className="h-11 justify-center"
          >
            <DayDisc
              weekday={weekday}
              isSelected={field.value.includes(weekday)}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
};

export default WeekdaysField;
