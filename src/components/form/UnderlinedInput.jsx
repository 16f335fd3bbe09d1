import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useColors, useScheme } from '../../context/ThemeContext';
import AppText from '../AppText';
import { getUnderlineClass } from './Field';

const UnderlinedInput = ({ label, error, suffix, isLarge, ...inputProps }) => {
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const font = isLarge
    ? 'font-sans-bold text-[34px]'
    : 'font-sans-medium text-[18px]';

  return (
    <View
      className={`flex-row items-end gap-1 ${getUnderlineClass({ error, isFocused })}`}
    >
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.4}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`min-h-11 w-0 flex-1 p-0 text-ink outline-none ${font}`}
        {...inputProps}
      />
      {suffix ? (
        <AppText variant="lead" tone="muted" className="pb-1">
          {suffix}
        </AppText>
      ) : null}
    </View>
  );
};

export default UnderlinedInput;
