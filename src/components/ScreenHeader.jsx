import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { faArrowLeft, faXmark } from '../constants/icons';
import AppText from './AppText';
import IconButton from './IconButton';

const ScreenHeader = ({ title, accessory, isClosable = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-14 flex-row items-center px-2">
      <View className="w-16 items-start">
        <IconButton
          label={isClosable ? t('action.close') : t('action.back')}
          icon={isClosable ? faXmark : faArrowLeft}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={2}
        className="flex-1 text-center"
      >
        {title}
      </AppText>
      <View className="min-w-16 items-end">{accessory}</View>
    </View>
  );
};

export default ScreenHeader;
