import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { faRotateLeft } from '../constants/icons';
import { UNDO_TIMEOUT_MS } from '../constants/limits';
import { truncateName } from '../rules/profile';
import { useProfile } from '../store/hooks';
import { clearUndo, selectUndoOffer } from '../store/undo/undoSlice';
import { undoLastWrite } from '../store/undo/undoThunks';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { useSecondsLeft } from './useSecondsLeft';

// Leaves room for the rest of the sentence on a small phone.
const MAX_NAME_LENGTH = 14;
const TOTAL_SECONDS = UNDO_TIMEOUT_MS / 1000;

const CountdownLine = ({ deadline }) => {
  const dispatch = useDispatch();
  const secondsLeft = useSecondsLeft(deadline);
  const fraction = useSharedValue(secondsLeft / TOTAL_SECONDS);
  const lineStyle = useAnimatedStyle(() => ({
    transformOrigin: 'left',
    transform: [{ scaleX: fraction.value }],
  }));

  useEffect(() => {
    if (secondsLeft === 0) {
      dispatch(clearUndo());
      return;
    }
    fraction.set(
      withTiming((secondsLeft - 1) / TOTAL_SECONDS, {
        duration: 1000,
        easing: Easing.linear,
      }),
    );
  }, [dispatch, fraction, secondsLeft]);

  return (
    <Animated.View style={lineStyle}>
      <View className="h-[3px] bg-primaryText" />
    </Animated.View>
  );
};

const UndoBar = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const offer = useSelector(selectUndoOffer);
  const profile = useProfile(offer?.measurement.profileId);
  if (profile === null) {
    return null;
  }

  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-card">
      <View className="flex-row items-center pl-4">
        <AppText className="flex-1 py-1">
          {t(`undo.${offer.operation}`, {
            name: truncateName(profile.name, MAX_NAME_LENGTH),
          })}
        </AppText>
        <Touchable
          label={t('action.undo')}
          onPress={() => dispatch(undoLastWrite())}
          className="min-h-12 flex-row items-center gap-1.5 px-4"
        >
          <Icon icon={faRotateLeft} tone="primaryText" size={16} />
          <AppText variant="strong" tone="primaryText">
            {t('action.undo')}
          </AppText>
        </Touchable>
      </View>
      <CountdownLine key={offer.expiresAt} deadline={offer.expiresAt} />
    </View>
  );
};

export default UndoBar;
