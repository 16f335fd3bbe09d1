import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import DateField from '../../components/form/DateField';
import FormPage from '../../components/form/FormPage';
import NameField from '../../components/form/NameField';
import SegmentedField from '../../components/form/SegmentedField';
import { useFormPage } from '../../components/form/useFormPage';
import { pickProfileColor } from '../../rules/profile';
import { useProfile, useProfiles, useWriteDispatch } from '../../store/hooks';
import { removeProfile, saveProfile } from '../../store/profiles/profileThunks';
import ColorField from './components/ColorField';
import DeleteProfileButton from './components/DeleteProfileButton';

const ProfileEdit = ({ route }) => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const profileId = route.params?.profileId;
  const profile = useProfile(profileId);
  const profiles = useProfiles();

  const form = useFormPage({
    name: profile?.name ?? '',
    isChild: profile?.isChild ?? true,
    birthDate: profile?.birthDate ?? null,
    sex: profile?.sex ?? null,
    color: profile?.color ?? pickProfileColor(profiles),
  });

  const handleDelete = async () => {
    if (await dispatchWrite(removeProfile(profileId))) {
      form.closePage(StackActions.popToTop());
    }
  };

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
          hint={t('profileForm.sexHint')}
          options={[
            { value: 'female', label: t('profileForm.female') },
            { value: 'male', label: t('profileForm.male') },
            { value: null, label: t('profileForm.sexNotSet') },
          ]}
        />
        <ColorField />
      </Card>
      {profile ? (
        <DeleteProfileButton profile={profile} onConfirm={handleDelete} />
      ) : null}
    </FormPage>
  );
};

export default ProfileEdit;
