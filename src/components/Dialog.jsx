import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import IconDisc from './IconDisc';
import Overlay from './Overlay';

/** `children` are the buttons above the one that cancels. */
const Dialog = ({
  isOpen,
  onClose,
  icon,
  tone,
  title,
  message,
  cancelLabel,
  children,
}) => {
  const { t } = useTranslation();
  return (
    <Overlay isOpen={isOpen} onClose={onClose} label={title}>
      <ScrollView contentContainerClassName="grow items-center justify-center px-5 py-12">
        <View className="w-full max-w-[380px] gap-2.5 rounded-sheet bg-card p-6">
          <View className="mb-2 items-center gap-2">
            <IconDisc icon={icon} tone={tone} size={64} />
            <AppText
              role="heading"
              variant="subtitle"
              className="mt-1 w-full text-center"
            >
              {title}
            </AppText>
            <AppText tone="muted" className="w-full text-center">
              {message}
            </AppText>
          </View>
          {children}
          <Button
            label={cancelLabel ?? t('action.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
};

export default Dialog;
