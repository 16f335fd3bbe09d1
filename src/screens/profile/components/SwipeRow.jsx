import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { faPen, faTrashCan } from '../../../constants/icons';
import { SHADOWS } from '../../../constants/palette';

const ActionButton = ({ action: { label, icon, surface }, onPress }) => (
  <Touchable
    label={label}
    onPress={onPress}
    isStretched
    containerClassName="flex-1"
    className={`items-center justify-center gap-0.5 rounded-card ${surface}`}
  >
    <Icon icon={icon} tone="onPrimary" />
    <AppText variant="badge" tone="onPrimary" allowFontScaling={false}>
      {label}
    </AppText>
  </Touchable>
);

/** A card whose Edit and Delete are reached by swipe or accessibility action. */
const SwipeRow = ({ height, onEdit, onDelete, children }) => {
  const { t } = useTranslation();
  const [isSwiped, setIsSwiped] = useState(false);

  const actions = [
    {
      name: 'edit',
      label: t('action.edit'),
      icon: faPen,
      surface: 'bg-primary',
      run: onEdit,
    },
    {
      name: 'delete',
      label: t('action.delete'),
      icon: faTrashCan,
      surface: 'bg-danger',
      run: onDelete,
    },
  ];

  // Closed rows mount no buttons, which keeps a long list light.
  const renderActions = (_progress, _translation, swipeable) => (
    <View className="w-[186px] flex-row gap-2 py-1 pr-gutter">
      {(isSwiped ? actions : []).map(action => (
        <ActionButton
          key={action.name}
          action={action}
          onPress={() => {
            swipeable.close();
            action.run();
          }}
        />
      ))}
    </View>
  );

  const handleAccessibilityAction = ({ nativeEvent }) =>
    actions.find(({ name }) => name === nativeEvent.actionName).run();

  return (
    <Swipeable
      overshootRight={false}
      rightThreshold={40}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View className="px-gutter py-1" style={{ height }}>
        <Pressable
          testID="history-row"
          role="button"
          accessibilityActions={actions.map(({ name, label }) => ({
            name,
            label,
          }))}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={isSwiped ? undefined : onEdit}
          className="flex-1 flex-row items-center gap-2 rounded-card bg-card px-3.5 active:bg-inset"
          style={SHADOWS.row}
        >
          {children}
        </Pressable>
      </View>
    </Swipeable>
  );
};

export default SwipeRow;
