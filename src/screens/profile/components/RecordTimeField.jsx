import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Field from '../../../components/form/Field';
import PickerButton from '../../../components/form/PickerButton';
import TimePicker from '../../../components/form/TimePicker';
import Sheet from '../../../components/Sheet';
import { faClock } from '../../../constants/icons';
import { useFormatter } from '../../../context/FormatterContext';
import { getLocalTimestamp } from '../../../rules/dates';

const RecordTimeField = () => {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('record.time');

  const validateTime = (time, { date }) =>
    getLocalTimestamp(date, time) > Date.now() ? t('record.futureTime') : true;

  const { field, fieldState } = useController({
    name: 'time',
    rules: { validate: validateTime },
  });

  const closeSheet = () => setIsOpen(false);

  return (
    <Field label={label} error={fieldState.error}>
      <PickerButton
        label={label}
        text={formatTimeOfDay(field.value)}
        icon={faClock}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={label}>
        <View className="gap-4 px-gutter">
          <TimePicker value={field.value} onChange={field.onChange} />
          <Button label={t('action.done')} onPress={closeSheet} />
        </View>
      </Sheet>
    </Field>
  );
};

export default RecordTimeField;
