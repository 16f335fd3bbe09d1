import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import DoubleTapGuard from '../../components/DoubleTapGuard';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {
  faBell,
  faChartLine,
  faGear,
  faHouse,
  faRulerVertical,
} from '../../constants/icons';
import { SHADOWS } from '../../constants/palette';
import { ROUTES } from '../../constants/routes';

const LEFT_TABS = [
  { route: ROUTES.HOME, icon: faHouse, labelKey: 'tab.home' },
  { route: ROUTES.FAMILY, icon: faChartLine, labelKey: 'tab.family' },
];

const RIGHT_TABS = [
  { route: ROUTES.REMINDERS, icon: faBell, labelKey: 'tab.reminders' },
  { route: ROUTES.SETTINGS, icon: faGear, labelKey: 'tab.settings' },
];

const BarLabel = ({ text, tone }) => (
  <AppText variant="tab" tone={tone} allowFontScaling={false} numberOfLines={1}>
    {text}
  </AppText>
);

const FloatingBar = ({ navigation, currentRoute }) => {
  const { t } = useTranslation();

  // Home stays at the bottom of the stack, so Android's back button ends there.
  const openTab = route => {
    if (route === currentRoute) {
      return;
    }
    if (route === ROUTES.HOME) {
      navigation.popTo(route);
    } else if (currentRoute === ROUTES.HOME) {
      navigation.navigate(route);
    } else {
      navigation.replace(route);
    }
  };

  const renderTab = ({ route, icon, labelKey }) => {
    const isCurrent = route === currentRoute;
    const tone = isCurrent ? 'primaryText' : 'muted';
    return (
      <Touchable
        key={route}
        label={t(labelKey)}
        accessibilityState={{ selected: isCurrent }}
        onPress={() => openTab(route)}
        containerClassName="min-w-11 shrink grow"
        className="h-[68px] items-center justify-end gap-0.5 pb-3"
      >
        <Icon icon={icon} tone={tone} size={24} />
        <BarLabel text={t(labelKey)} tone={tone} />
      </Touchable>
    );
  };

  // The row is as tall as the raised button: Android ignores touches that fall
  // outside a parent's bounds.
  return (
    <View pointerEvents="box-none" className="flex-row items-end px-1.5">
      <View
        className="absolute inset-x-0 bottom-0 h-[68px] rounded-full border border-border bg-card"
        style={SHADOWS.floating}
      />
      <View className="flex-1 flex-row">{LEFT_TABS.map(renderTab)}</View>
      <DoubleTapGuard>
        <Touchable
          label={t('action.measure')}
          onPress={() => navigation.navigate(ROUTES.MEASURE)}
          className="items-center gap-0.5 pb-3"
        >
          <View
            className="h-[62px] w-[62px] items-center justify-center rounded-full border-4 border-card bg-primary"
            style={SHADOWS.card}
          >
            <Icon icon={faRulerVertical} tone="onPrimary" size={28} />
          </View>
          <BarLabel text={t('action.measure')} tone="primaryText" />
        </Touchable>
      </DoubleTapGuard>
      <View className="flex-1 flex-row">{RIGHT_TABS.map(renderTab)}</View>
    </View>
  );
};

export default memo(FloatingBar);
