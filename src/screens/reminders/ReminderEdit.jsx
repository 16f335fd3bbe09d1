import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import Field from '../../components/form/Field';
import FormPage from '../../components/form/FormPage';
import ProfileField from '../../components/form/ProfileField';
import TimePicker from '../../components/form/TimePicker';
import { useFormPage } from '../../components/form/useFormPage';
import { faTrashCan } from '../../constants/icons';
import { useWriteDispatch } from '../../store/hooks';
import { removeReminder } from '../../store/reminders/reminderThunks';
import WeekdaysField from './components/WeekdaysField';
import { useSaveReminder } from './useSaveReminder';

const NEW_REMINDER = {
  time: '19:00',
  weekdays: [],
  profileId: null,
  enabled: true,
};

const TimeField = () => {
  const { t } = useTranslation();
  const { field } = useController({ name: 'time' });
  return (
    <Field label={t('record.time')}>
      <TimePicker value={field.value} onChange={field.onChange} />
    </Field>
  );
};

const ReminderEdit = ({ route }) => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const saveReminder = useSaveReminder();
  const reminder = route.params?.reminder;
  const form = useFormPage(reminder ?? NEW_REMINDER);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleDelete = async () => {
    if (await dispatchWrite(removeReminder(reminder.id))) {
      form.closePage();
    }
  };

  return (
    <FormPage
      title={
        reminder ? t('reminderForm.editTitle') : t('reminderForm.addTitle')
      }
      form={form}
      onSave={saveReminder}
    >
      <Card className="gap-6 p-4 pb-5">
        <TimeField />
        <WeekdaysField />
        <ProfileField
          label={t('reminderForm.person')}
          noProfileLabel={t('reminders.anyone')}
        />
      </Card>
      {reminder ? (
        <Button
          label={t('action.delete')}
          variant="dangerOutline"
          onPress={() => setIsConfirming(true)}
        />
      ) : null}
      <ConfirmDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={faTrashCan}
        title={t('reminderForm.deleteTitle')}
        message={t('reminderForm.deleteMessage')}
        confirmLabel={t('action.delete')}
        onConfirm={handleDelete}
      />
    </FormPage>
  );
};

export default ReminderEdit;
