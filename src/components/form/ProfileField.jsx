import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useProfiles } from '../../store/hooks';
import AppText from '../AppText';
import Touchable from '../Touchable';
import Field from './Field';

/** Picks `profileId`. With `noProfileLabel`, null is a choice too. */
const ProfileField = ({ label, noProfileLabel }) => {
  const profiles = useProfiles();
  const { field } = useController({ name: 'profileId' });
  const options = noProfileLabel
    ? [{ id: null, name: noProfileLabel }, ...profiles]
    : profiles;

  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map(({ id, name, color }) => {
          const isSelected = id === field.value;
          return (
            <Touchable
              key={id}
              role="radio"
              label={name}
              aria-checked={isSelected}
              onPress={() => field.onChange(id)}
              containerClassName="max-w-full"
              className={`min-h-11 flex-row items-center gap-2 rounded-full border-2 px-4 ${isSelected ? 'border-primary bg-primaryTint' : 'border-inset bg-inset'}`}
            >
              {color ? (
                <View
                  className="h-3 w-3 rounded-full"
                  style={{ backgroundColor: color }}
                />
              ) : null}
              <AppText variant="strong" numberOfLines={1} className="shrink">
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

export default ProfileField;
