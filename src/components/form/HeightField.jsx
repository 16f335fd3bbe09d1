import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { parseHeightInput } from '../../rules/heightInput';
import Field from './Field';
import UnderlinedInput from './UnderlinedInput';

const PARTS = {
  cm: { symbolKey: 'unit.cm', inputMode: 'decimal', width: 'flex-1' },
  feet: { symbolKey: 'unit.ft', inputMode: 'numeric', width: 'flex-[2]' },
  inches: { symbolKey: 'unit.in', inputMode: 'decimal', width: 'flex-[3]' },
};

/** The form value is typed text: { cm } or { feet, inches }. */
const HeightField = ({ name, label, hint, rangeMm, autoFocus = false }) => {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();

  const validateHeight = input => {
    const { error } = parseHeightInput(input, rangeMm);
    return error ? t(`heightField.error.${error}`, formatRange(rangeMm)) : true;
  };

  const { field, fieldState } = useController({
    name,
    rules: { validate: validateHeight },
  });

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <View className="flex-row gap-3">
        {Object.entries(field.value).map(([part, text], index) => (
          <View key={part} className={PARTS[part].width}>
            <UnderlinedInput
              {...(index === 0 ? { ref: field.ref, autoFocus } : {})}
              isLarge
              label={t(`heightField.part.${part}`, { label })}
              suffix={t(PARTS[part].symbolKey)}
              inputMode={PARTS[part].inputMode}
              error={fieldState.error}
              value={text}
              onChangeText={nextText =>
                field.onChange({ ...field.value, [part]: nextText })
              }
            />
          </View>
        ))}
      </View>
    </Field>
  );
};

export default HeightField;
