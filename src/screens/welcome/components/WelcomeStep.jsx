import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg from 'react-native-svg';
import AppText from '../../../components/AppText';
import { SCENE_VIEW_BOX } from './Scenes';

const WelcomeStep = ({ step: { name, Scene }, size, isCurrent }) => {
  const { t } = useTranslation();
  const { width, height } = size;
  const sceneSize = Math.min(width - 60, height * 0.56);

  return (
    <View aria-hidden={!isCurrent} style={{ width, height }}>
      <ScrollView contentContainerClassName="grow justify-evenly gap-4 px-[30px]">
        <View aria-hidden className="self-center rounded-[36px] bg-paper">
          <Svg width={sceneSize} height={sceneSize} viewBox={SCENE_VIEW_BOX}>
            <Scene />
          </Svg>
        </View>
        <View className="min-h-[130px] gap-2">
          <AppText role="heading" variant="hero" tone="white">
            {t(`welcome.step.${name}.title`)}
          </AppText>
          <AppText variant="lead" tone="white">
            {t(`welcome.step.${name}.message`)}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
};

export default WelcomeStep;
