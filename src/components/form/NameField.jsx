import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../Avatar';
import Field from './Field';
import UnderlinedInput from './UnderlinedInput';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { getNameError } from '../../rules/profile';

const NameField = () => {
  const { t } = useTranslation();
  const color = useWatch({ name: 'color' });

  const validateName = name => {
    const error = getNameError(name);
    return error
      ? t(`profileForm.nameError.${error}`, { max: MAX_NAME_LENGTH })
      : true;
  };

  const { field, fieldState } = useController({
    name: 'name',
    rules: { validate: validateName },
  });

  return (
    <View className="flex-row gap-4 pt-1">
      <Avatar profile={{ name: field.value, color }} size={64} />
      <View className="flex-1">
        <Field label={t('profileForm.name')} error={fieldState.error}>
          <UnderlinedInput
            ref={field.ref}
            label={t('profileForm.name')}
            autoCapitalize="words"
            enterKeyHint="done"
            error={fieldState.error}
            value={field.value}
            onChangeText={field.onChange}
          />
        </Field>
      </View>
    </View>
  );
};

export default NameField;
