import { useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Button from '../Button';
import DiscardGuard from '../DiscardGuard';
import Page from '../Page';
import ScreenHeader from '../ScreenHeader';

const FILL_PARENT = { flex: 1 };

/**
 * A form screen: Save stays above the keyboard, submits once, and goes back;
 * leaving with unsaved edits asks first.
 * @param form The result of useFormPage.
 * @param {(values: object) => Promise<boolean>} onSave Resolves to true if saved.
 */
const FormPage = ({
  title,
  form,
  onSave,
  isSaveVisible = true,

  children,
}) => {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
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

  const hasUnsavedEdits = isDirty && !form.isClosed;

  return (
    <Page>
      <KeyboardAvoidingView behavior="padding" style={FILL_PARENT}>
        <ScreenHeader title={title} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-gutter pb-4 pt-1"
        >
          <FormProvider {...form}>{children}</FormProvider>
        </ScrollView>
        {isSaveVisible ? (
          <View className="px-gutter pb-4 pt-2">
            <Button label={t('action.save')} onPress={handleSave} />
          </View>
        ) : null}
      </KeyboardAvoidingView>
      <DiscardGuard isActive={hasUnsavedEdits} />
    </Page>
  );
};

export default FormPage;
