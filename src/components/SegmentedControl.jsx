import { View } from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';

/** @param {Array<{value: *, label: string}>} options */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}) => (
  <View
    role="radiogroup"
    aria-label={label}
    className="flex-row rounded-control bg-track px-1"
  >
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={String(option.value)}
          role="radio"
          label={option.label}
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          containerClassName={`min-h-11 min-w-14 shrink py-1 ${isCompact ? '' : 'grow'}`}
          className={`min-h-9 items-center justify-center rounded-[11px] px-2 ${isSelected ? 'bg-primary' : 'bg-track'}`}
        >
          <AppText
            variant="strong"
            tone={isSelected ? 'onPrimary' : 'muted'}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

export default SegmentedControl;
