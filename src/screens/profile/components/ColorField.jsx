import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Field from '../../../components/form/Field';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { faCheck } from '../../../constants/icons';
import { PROFILE_COLORS } from '../../../constants/palette';

const ColorField = () => {
  const { t } = useTranslation();
  const { field } = useController({ name: 'color' });

  return (
    <Field label={t('profileForm.color')}>
      <View
        role="radiogroup"
        aria-label={t('profileForm.color')}
        className="flex-row flex-wrap gap-y-1"
      >
        {Object.entries(PROFILE_COLORS).map(([colorName, color]) => {
          const isSelected = color === field.value;
          return (
            <Touchable
              key={colorName}
              role="radio"
              label={t(`color.${colorName}`)}
              aria-checked={isSelected}
              onPress={() => field.onChange(color)}
              containerClassName="w-1/4"
              className="items-center"
            >
              <View
                className={`rounded-full border-2 p-[3px] ${isSelected ? 'border-ink' : 'border-card'}`}
              >
                <View
                  className="h-[38px] w-[38px] items-center justify-center rounded-full"
                  style={{ backgroundColor: color }}
                >
                  {isSelected ? <Icon icon={faCheck} tone="white" /> : null}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

export default ColorField;
