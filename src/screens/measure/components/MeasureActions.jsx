import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { ROUTES } from '../../../constants/routes';
import { findNextProfile } from '../../../rules/profile';
import { selectPairedStatus } from '../../../store/device/deviceSlice';
import { reconnectPairedDevice } from '../../../store/device/deviceThunks';
import { useProfiles } from '../../../store/hooks';
import {
  clearResult,
  selectMeasuredProfileIds,
  selectMeasureProfileId,
} from '../../../store/measure/measureSlice';
import {
  retrySave,
  startMeasurement,
  switchProfile,
} from '../../../store/measure/measureThunks';
import { cancelRun } from '../../../store/run/runThunks';

/** Returns Button props: the main action first, then the secondary ones. */
const usePhaseActions = (phase, onOpenPicker) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const profiles = useProfiles();
  const profileId = useSelector(selectMeasureProfileId);
  const measuredIds = useSelector(selectMeasuredProfileIds);
  const isPaired = useSelector(selectPairedStatus) !== 'unpaired';

  const createAction = (label, action) => ({
    label,
    onPress: () => dispatch(action),
  });
  const createLink = (label, route, params) => ({
    label,
    onPress: () => navigation.navigate(route, params),
  });
  const enterManually = createLink(
    t('measure.enterManually'),
    ROUTES.MANUAL_ENTRY,
    { profileId },
  );

  switch (phase) {
    case 'noProfile':
      return profiles.length === 0
        ? [createLink(t('action.addProfile'), ROUTES.PROFILE_EDIT)]
        : [{ label: t('measure.choosePerson'), onPress: onOpenPicker }];
    case 'unpaired':
      return [
        createLink(t('action.pairDevice'), ROUTES.DEVICE_SETUP),
        enterManually,
      ];
    case 'disconnected':
      return [
        createAction(
          t('measure.reconnect'),
          reconnectPairedDevice({ canPrompt: true }),
        ),
        enterManually,
      ];
    case 'ready':
      return [
        createAction(t('action.start'), startMeasurement()),
        enterManually,
      ];
    case 'running':
      // Cancel is not in Start's position, or a double tap would end the run.
      return [
        { label: t('measure.measuring'), variant: 'secondary', isBusy: true },
        createAction(t('action.cancel'), cancelRun()),
        enterManually,
      ];
    case 'failed':
      return [
        createAction(t('action.retry'), startMeasurement()),
        enterManually,
      ];
    case 'saving':
      return [
        { label: t('measure.measuring'), variant: 'secondary', isBusy: true },
      ];
    case 'unsaved':
      return [
        createAction(t('measure.retrySave'), retrySave()),
        createAction(t('action.discard'), clearResult()),
      ];
    default: {
      const next = findNextProfile(profiles, profileId, measuredIds);
      return [
        isPaired && createAction(t('measure.again'), startMeasurement()),
        next &&
          createAction(
            t('measure.next', { name: next.name }),
            switchProfile(next.id),
          ),
        enterManually,
      ].filter(Boolean);
    }
  }
};

const MeasureActions = ({ phase, onOpenPicker }) => {
  const [mainAction, ...otherActions] = usePhaseActions(phase, onOpenPicker);
  return (
    <View className="gap-1">
      <Button {...mainAction} />
      <View className="min-h-[46px] flex-row">
        {otherActions.map(action => (
          <Button
            key={action.label}
            {...action}
            variant="plain"
            isCompact
            className="flex-1"
          />
        ))}
      </View>
    </View>
  );
};

export default MeasureActions;
