import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import DateField from '../../components/form/DateField';
import FormPage from '../../components/form/FormPage';
import HeightField from '../../components/form/HeightField';
import { useFormPage } from '../../components/form/useFormPage';
import { HEIGHT_RANGE_MM } from '../../constants/limits';
import { useFormatter } from '../../context/FormatterContext';
import { getIsoDate } from '../../rules/dates';
import { parseHeightInput } from '../../rules/heightInput';
import { useProfile, useWriteDispatch } from '../../store/hooks';
import { saveManualMeasurement } from '../../store/measure/measureThunks';

const ManualEntry = ({ route }) => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const { getHeightInput } = useFormatter();
  const profile = useProfile(route.params.profileId);

  const form = useFormPage({
    height: getHeightInput(null),
    date: getIsoDate(Date.now()),
  });

  const handleSave = ({ height, date }) => {
    const { heightCm } = parseHeightInput(height, HEIGHT_RANGE_MM);
    return dispatchWrite(
      saveManualMeasurement({ profileId: profile.id, heightCm, date }),
    );
  };

  return (
    <FormPage title={t('manualEntry.title')} form={form} onSave={handleSave}>
      <Card className="gap-6 p-4 pb-5">
        <View className="flex-row items-center gap-3">
          <Avatar profile={profile} size={40} />
          <AppText variant="heading" className="flex-1">
            {profile.name}
          </AppText>
        </View>
        <HeightField
          name="height"
          label={t('record.height')}
          rangeMm={HEIGHT_RANGE_MM}
          autoFocus
        />
        <DateField
          name="date"
          profile={profile}
          label={t('record.date')}
          hint={t('manualEntry.dateHint')}
        />
      </Card>
    </FormPage>
  );
};

export default ManualEntry;
