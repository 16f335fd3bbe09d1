import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { faCalendarDay, faXmark } from '../../constants/icons';
import { useFormatter } from '../../context/FormatterContext';
import {
  getLocalTimestamp,
  isBeforeBirth,
  isFutureDate,
} from '../../rules/dates';
import IconButton from '../IconButton';
import Sheet from '../Sheet';
import Calendar from './Calendar';
import Field from './Field';
import PickerButton from './PickerButton';

/** The form value is null, or an ISO date from `profile`'s birth up to today. */
const DateField = ({
  name,
  label,
  hint,
  profile,
  dependentField,
  isOptional = false,
}) => {
  const { t } = useTranslation();
  const { formatRelativeLongDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  const validateDate = date => {
    if (date !== null && isFutureDate(date, Date.now())) {
      return t('dateField.future');
    }
    return profile && isBeforeBirth(date, profile)
      ? t('dateField.beforeBirth', { name: profile.name })
      : true;
  };

  const { field, fieldState } = useController({
    name,
    rules: { validate: validateDate, deps: dependentField },
  });
  const isEmpty = field.value === null;

  const handleChange = date => {
    field.onChange(date);
    setIsOpen(false);
  };

  const clearButton = (
    <IconButton
      label={t('dateField.clear')}
      icon={faXmark}
      onPress={() => field.onChange(null)}
    />
  );

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <PickerButton
        label={label}
        text={
          isEmpty
            ? t('dateField.empty')
            : formatRelativeLongDate(getLocalTimestamp(field.value))
        }
        isPlaceholder={isEmpty}
        icon={faCalendarDay}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
        accessory={isOptional && !isEmpty ? clearButton : null}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <Calendar value={field.value} onChange={handleChange} />
      </Sheet>
    </Field>
  );
};

export default DateField;
