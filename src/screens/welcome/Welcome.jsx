import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import Touchable from '../../components/Touchable';
import { faSeedling } from '../../constants/icons';
import { ROUTES } from '../../constants/routes';
import { useColors } from '../../context/ThemeContext';
import { useWriteDispatch } from '../../store/hooks';
import { saveSettings } from '../../store/settings/settingsThunks';
import { FamilyScene, MeasureScene, MountScene } from './components/Scenes';
import WelcomeStep from './components/WelcomeStep';

const STEPS = [
  { name: 'mount', Scene: MountScene },
  { name: 'profiles', Scene: FamilyScene },
  { name: 'measure', Scene: MeasureScene },
];

const Welcome = ({ navigation }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatchWrite = useWriteDispatch();
  const pagerRef = useRef(null);
  const [pagerSize, setPagerSize] = useState(null);
  const [stepIndex, setStepIndex] = useState(0);

  const finishOnboarding = async routeNames => {
    // A failed write is reported, and only means that Welcome shows again.
    await dispatchWrite(saveSettings({ onboardingDone: true }));
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map(name => ({ name })),
    });
  };

  const showNextStep = () => {
    setStepIndex(stepIndex + 1);
    pagerRef.current.scrollTo({
      x: (stepIndex + 1) * pagerSize.width,
      animated: false,
    });
  };

  const handleScroll = ({ nativeEvent }) =>
    setStepIndex(Math.round(nativeEvent.contentOffset.x / pagerSize.width));

  return (
    <Page
      gradientStops={[
        [0, colors.welcomeTop],
        [0.5, colors.forest],
        [1, colors.forestDeep],
      ]}
    >
      <View className="min-h-16 flex-row items-center gap-2 pl-gutter">
        <Icon icon={faSeedling} tone="welcomeInk" size={24} />
        <AppText variant="figure" tone="welcomeInk" className="flex-1">
          {t('app.name')}
        </AppText>
        <Touchable
          label={t('welcome.skip')}
          onPress={() => finishOnboarding([ROUTES.HOME])}
          className="min-h-11 justify-center px-gutter"
        >
          <AppText variant="strong" tone="welcomeInk">
            {t('welcome.skip')}
          </AppText>
        </Touchable>
      </View>

      <ScrollView
        ref={pagerRef}
        testID="welcome-pager"
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onLayout={({ nativeEvent }) => setPagerSize(nativeEvent.layout)}
        className="flex-1"
      >
        {pagerSize === null
          ? null
          : STEPS.map((step, index) => (
              <WelcomeStep
                key={step.name}
                step={step}
                size={pagerSize}
                isCurrent={index === stepIndex}
              />
            ))}
      </ScrollView>

      <View className="gap-6 px-gutter pb-5 pt-2">
        <View
          accessible
          role="img"
          aria-label={t('welcome.progress', {
            current: stepIndex + 1,
            total: STEPS.length,
          })}
          className="flex-row gap-2 px-3"
        >
          {STEPS.map(({ name }, index) => (
            <View
              key={name}
              className={`h-2.5 rounded-full bg-white ${index === stepIndex ? 'w-7' : 'w-2.5 opacity-50'}`}
            />
          ))}
        </View>
        {stepIndex < STEPS.length - 1 ? (
          <Button
            label={t('welcome.next')}
            variant="inverse"
            onPress={showNextStep}
          />
        ) : (
          <Button
            label={t('action.start')}
            variant="inverse"
            onPress={() => finishOnboarding([ROUTES.HOME, ROUTES.DEVICE_SETUP])}
          />
        )}
      </View>
    </Page>
  );
};

export default Welcome;
