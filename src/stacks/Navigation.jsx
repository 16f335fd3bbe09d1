import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { useColors } from '../context/ThemeContext';
import { selectSettings } from '../store/settings/settingsSlice';
import DarkLayout from './components/DarkLayout';
import NoticeToast from './components/NoticeToast';
import TabLayout from './components/TabLayout';
import { DARK_SCREENS, PUSHED_SCREENS, TAB_SCREENS } from './screens';
import { useReminderNavigation } from './useReminderNavigation';

const Stack = createNativeStackNavigator();

const renderTabLayout = props => <TabLayout {...props} />;
const renderDarkLayout = props => <DarkLayout {...props} />;

const renderScreens = screens =>
  Object.entries(screens).map(([name, loadModule]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={() => loadModule().default}
    />
  ));

const Navigation = () => {
  const store = useStore();
  const { pageTop } = useColors();
  const isMotionReduced = useReducedMotion();
  const { onboardingDone } = selectSettings(store.getState());
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useReminderNavigation(navigationRef, isReady);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: pageTop },
    }),
    [pageTop],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={onboardingDone ? ROUTES.HOME : ROUTES.WELCOME}
        screenOptions={{
          headerShown: false,
          // iOS 26 swipes back from anywhere, which would fight the graph cursor.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Group
          screenLayout={renderTabLayout}
          screenOptions={{ animation: 'none', gestureEnabled: false }}
        >
          {renderScreens(TAB_SCREENS)}
        </Stack.Group>
        <Stack.Group screenLayout={renderDarkLayout}>
          {renderScreens(DARK_SCREENS)}
        </Stack.Group>
        {renderScreens(PUSHED_SCREENS)}
      </Stack.Navigator>
      <NoticeToast />
    </NavigationContainer>
  );
};

export default Navigation;
