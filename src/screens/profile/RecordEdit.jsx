import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DateField from '../../components/form/DateField';
import FormPage from '../../components/form/FormPage';
import HeightField from '../../components/form/HeightField';
import ProfileField from '../../components/form/ProfileField';
import { useFormPage } from '../../components/form/useFormPage';
import { HEIGHT_RANGE_MM } from '../../constants/limits';
import { useFormatter } from '../../context/FormatterContext';
import { getIsoDate, getTimeOfDay } from '../../rules/dates';
import { resolveEditedHeightCm } from '../../rules/heightInput';
import { resolveEditedTimestamp } from '../../rules/history';
import { useProfile, useWriteDispatch } from '../../store/hooks';
import { editRecord, removeRecord } from '../../store/records/recordThunks';
import RecordTimeField from './components/RecordTimeField';

const RecordEdit = ({ route }) => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const { getHeightInput } = useFormatter();
  const { profileId, record } = route.params;

  const form = useFormPage({
    height: getHeightInput(record.heightCm),
    date: getIsoDate(record.measuredAt),
    time: getTimeOfDay(record.measuredAt),
    profileId,
  });

  const owner = useProfile(form.watch('profileId'));

  const handleSave = values =>
    dispatchWrite(
      editRecord(record.id, {
        profileId: values.profileId,
        measuredAt: resolveEditedTimestamp(record.measuredAt, values),
        heightCm: resolveEditedHeightCm({
          input: values.height,
          storedInput: getHeightInput(record.heightCm),
          storedCm: record.heightCm,
          rangeMm: HEIGHT_RANGE_MM,
        }),
      }),
    );

  const handleDelete = async () => {
    if (await dispatchWrite(removeRecord(record.id))) {
      form.closePage();
    }
  };

  return (
    <FormPage title={t('record.editTitle')} form={form} onSave={handleSave}>
      <Card className="gap-6 p-4 pb-5">
        <HeightField
          name="height"
          label={t('record.height')}
          rangeMm={HEIGHT_RANGE_MM}
        />
        <DateField
          name="date"
          label={t('record.date')}
          profile={owner}
          dependentField="time"
        />
        <RecordTimeField />
        <ProfileField label={t('record.owner')} />
      </Card>
      <Button
        label={t('action.delete')}
        variant="dangerOutline"
        onPress={handleDelete}
      />
    </FormPage>
  );
};

export default RecordEdit;
