import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { faXmark } from '../constants/icons';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

const ANIMATION = { duration: 300 };

// The library's own handle and background carry English accessibility labels.
const SheetHandle = () => (
  <View className="mt-2.5 h-[5px] w-10 self-center rounded-full bg-outline" />
);

const SheetBackground = () => (
  <View className="absolute inset-0 rounded-t-sheet bg-card" />
);

const Sheet = ({ isOpen, onClose, title, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Overlay isOpen={isOpen} onClose={onClose} label={title}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPress={onClose}
      />
      <View
        pointerEvents="box-none"
        className="w-full max-w-content flex-1 self-center"
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          topInset={insets.top + 24}
          enablePanDownToClose
          enableContentPanningGesture={false}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={{ paddingBottom: insets.bottom + 16 }}>
              <View className="flex-row items-center pb-1 pl-gutter pr-2 pt-1">
                <AppText role="heading" variant="figure" className="flex-1">
                  {title}
                </AppText>
                <IconButton
                  label={t('action.close')}
                  icon={faXmark}
                  onPress={onClose}
                />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
};

export default Sheet;
