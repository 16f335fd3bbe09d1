import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import NameField from '../../../components/form/NameField';
import Section from '../../../components/Section';
import { normalizeName, pickProfileColor } from '../../../rules/profile';
import { useProfiles } from '../../../store/hooks';

const NewOwnerForm = ({ onSubmit }) => {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { name: '', color: pickProfileColor(useProfiles()) },
  });

  const handleContinue = form.handleSubmit(({ name }) =>
    onSubmit({ id: null, name: normalizeName(name) }),
  );

  return (
    <Section title={t('profileForm.addTitle')}>
      <Card className="gap-4 p-4">
        <FormProvider {...form}>
          <NameField />
        </FormProvider>
        <Button
          label={t('import.continue')}
          variant="tinted"
          isCompact
          onPress={handleContinue}
        />
      </Card>
    </Section>
  );
};

export default NewOwnerForm;
