import { memo, useCallback, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import AppText from '../AppText';

const ITEM_HEIGHT = 44;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const WheelItem = memo(({ label, index, isSelected, onPress }) => (
  <Pressable
    tabIndex={-1}
    onPress={() => onPress(index)}
    className="h-11 items-center justify-center"
  >
    <AppText
      variant={isSelected ? 'title' : 'input'}
      tone={isSelected ? 'ink' : 'muted'}
      maxFontSizeMultiplier={1.3}
    >
      {label}
    </AppText>
  </Pressable>
));

/** A snapping column three rows high. The middle row is the selection. */
const Wheel = ({ label, itemLabels, selectedIndex, onChange }) => {
  const scrollRef = useRef(null);
  const lastIndex = itemLabels.length - 1;

  // The resulting scroll event selects the item.
  const scrollToIndex = useCallback(
    index =>
      scrollRef.current?.scrollTo({ y: index * ITEM_HEIGHT, animated: false }),
    [],
  );

  // Overscroll on iOS, and adjusting at either end, give indexes outside the list.
  const clampIndex = index => Math.max(0, Math.min(index, lastIndex));

  const handleScroll = ({ nativeEvent }) => {
    const index = clampIndex(
      Math.round(nativeEvent.contentOffset.y / ITEM_HEIGHT),
    );
    if (index !== selectedIndex) {
      onChange(index);
    }
  };

  const handleAccessibilityAction = ({ nativeEvent: { actionName } }) => {
    const index = clampIndex(
      selectedIndex + (actionName === 'increment' ? 1 : -1),
    );
    onChange(index);
    scrollToIndex(index);
  };

  // One element for screen readers: focusing each item would scroll the value.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={selectedIndex}
      aria-valuetext={itemLabels[selectedIndex]}
    >
      <ScrollView
        ref={scrollRef}
        testID="wheel"
        aria-hidden
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={ITEM_HEIGHT}
        decelerationRate="fast"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={() => scrollToIndex(selectedIndex)}
        className="h-[132px] w-[72px] grow-0"
        contentContainerClassName="py-11"
      >
        {itemLabels.map((itemLabel, index) => (
          <WheelItem
            key={itemLabel}
            label={itemLabel}
            index={index}
            isSelected={index === selectedIndex}
            onPress={scrollToIndex}
          />
        ))}
      </ScrollView>
    </View>
  );
};

export default Wheel;
