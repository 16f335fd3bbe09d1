import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import DateField from '../../components/form/DateField';
import FormPage from '../../components/form/FormPage';
import SegmentedField from '../../components/form/SegmentedField';
import { pickProfileColor } from '../../rules/profile';
import { useProfile, useProfiles, useWriteDispatch } from '../../store/hooks';
import { saveProfile } from '../../store/profiles/profileThunks';
import ColorField from './components/ColorField';
import NameField from './components/NameField';

const ProfileEdit = ({ route }) => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const profileId = route.params?.profileId;
  const profile = useProfile(profileId);
  const profiles = useProfiles();

  const form = useForm({
    defaultValues: {
      name: profile?.name ?? '',
      isChild: profile?.isChild ?? true,
      birthDate: profile?.birthDate ?? null,
      sex: profile?.sex ?? null,
      color: profile?.color ?? pickProfileColor(profiles),
    },
  });

  return (
    <FormPage
      title={profileId ? t('profileForm.editTitle') : t('profileForm.addTitle')}
      form={form}
      onSave={values => dispatchWrite(saveProfile(profileId, values))}
    >
      <Card className="gap-6 p-4 pb-5">
        <NameField />
        <SegmentedField
          name="isChild"
          label={t('profileForm.ageGroup')}
          options={[
            { value: true, label: t('profileForm.child') },
            { value: false, label: t('profileForm.adult') },
          ]}
        />
        <DateField
          name="birthDate"
          label={t('profileForm.birthDate')}
          isOptional
        />
        <SegmentedField
          name="sex"
          label={t('profileForm.sex')}
          options={[
            { value: 'female', label: t('profileForm.female') },
            { value: 'male', label: t('profileForm.male') },
            { value: null, label: t('profileForm.sexNotSet') },
          ]}
        />
        <ColorField />
      </Card>
    </FormPage>
  );
};

export default ProfileEdit;
