import { memo, useCallback, useRef } from 'react';
import { Pressable, ScrollView } from 'react-native';
import AppText from '../AppText';

const ITEM_HEIGHT = 44;

const WheelItem = memo(({ label, index, isSelected, onSelect }) => (
  <Pressable
    role="radio"
    aria-checked={isSelected}
    onPress={() => onSelect(index)}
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
  // A ref keeps handleSelect stable, so scrolling re-renders only two items.
  const onChangeRef = useRef(onChange);
  onChangeRef.current = onChange;

  const scrollToIndex = useCallback(
    index =>
      scrollRef.current?.scrollTo({ y: index * ITEM_HEIGHT, animated: false }),
    [],
  );

  const handleSelect = useCallback(
    index => {
      scrollToIndex(index);
      onChangeRef.current(index);
    },
    [scrollToIndex],
  );

  const handleScroll = ({ nativeEvent }) => {
    const index = Math.round(nativeEvent.contentOffset.y / ITEM_HEIGHT);
    // Overscroll on iOS gives indexes outside the list.
    if (index !== selectedIndex && index >= 0 && index < itemLabels.length) {
      onChange(index);
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      testID="wheel"
      role="radiogroup"
      aria-label={label}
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
          onSelect={handleSelect}
        />
      ))}
    </ScrollView>
  );
};

export default Wheel;
