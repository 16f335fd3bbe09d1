import { useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import DiscardGuard from '../DiscardGuard';
import ScrollPage from '../ScrollPage';

/**
 * A form screen: Save submits once and goes back; leaving with edits asks first.
 * @param form The result of useFormPage.
 * @param {(values: object) => Promise<boolean>} onSave Resolves to true if saved.
 */
const FormPage = ({ title, form, onSave, isSaveVisible = true, children }) => {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const hasUnsavedEdits = isDirty && !form.isClosed;
  // A ref, because a second tap can arrive before the next render.
  const isSubmitLocked = useRef(false);

  const handleSave = form.handleSubmit(async values => {
    if (isSubmitLocked.current) {
      return;
    }
    isSubmitLocked.current = true;
    if (await onSave(values)) {
      form.closePage();
    } else {
      isSubmitLocked.current = false;
    }
  });

  return (
    <>
      <ScrollPage
        title={title}
        footer={
          isSaveVisible ? (
            <Button label={t('action.save')} onPress={handleSave} />
          ) : null
        }
      >
        <FormProvider {...form}>{children}</FormProvider>
      </ScrollPage>
      <DiscardGuard isActive={hasUnsavedEdits} />
    </>
  );
};

export default FormPage;
