import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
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
 * @param {(values: object) => Promise<boolean>} onSave Resolves to true if saved.
 */
const FormPage = ({
  title,
  form,
  onSave,
  isSaveVisible = true,
  isGuarded = true,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isSubmitLocked = useRef(false);

  // Runs after the render that switches DiscardGuard off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const handleSave = form.handleSubmit(async values => {
    if (isSubmitLocked.current) {
      return;
    }
    isSubmitLocked.current = true;
    if (await onSave(values)) {
      setIsSaved(true);
    } else {
      isSubmitLocked.current = false;
    }
  });

  const hasUnsavedEdits = isGuarded && isDirty && !isSaved;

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
