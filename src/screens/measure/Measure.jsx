import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import BatteryLevel from '../../components/BatteryLevel';
import DiscardGuard from '../../components/DiscardGuard';
import Page from '../../components/Page';
import ScreenHeader from '../../components/ScreenHeader';
import UndoBar from '../../components/UndoBar';
import { reconnectPairedDevice } from '../../store/device/deviceThunks';
import { useProfile, useProfiles } from '../../store/hooks';
import {
  resetMeasure,
  setMeasureProfile,
} from '../../store/measure/measureSlice';
import { selectMeasurePhase } from '../../store/measure/selectMeasurePhase';
import { cancelRun } from '../../store/run/runThunks';
import { setKeepAwake } from '../../store/systemThunks';
import LowBatteryWarning from './components/LowBatteryWarning';
import MeasureActions from './components/MeasureActions';
import MeasureStatus from './components/MeasureStatus';
import ProfileChip from './components/ProfileChip';
import ProfileSheet from './components/ProfileSheet';

const Measure = ({ route: { params } }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profiles = useProfiles();
  const phase = useSelector(selectMeasurePhase);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const soleProfile = profiles.length === 1 ? profiles[0] : null;
  const requestedId =
    (useProfile(params?.profileId) ?? soleProfile)?.id ?? null;
  const needsPicker = requestedId === null && profiles.length > 1;

  // `params` is a new object on each navigation here, even for the same person.
  useLayoutEffect(() => {
    dispatch(setMeasureProfile(requestedId));
    setIsPickerOpen(needsPicker);
    return () => {
      dispatch(resetMeasure());
    };
  }, [dispatch, needsPicker, params, requestedId]);

  useFocusEffect(
    useCallback(() => {
      dispatch(setKeepAwake(true));
      dispatch(reconnectPairedDevice());
      return () => {
        dispatch(setKeepAwake(false));
        dispatch(cancelRun());
      };
    }, [dispatch]),
  );

  // Opening the picker means that the wrong person may be selected.
  const openPicker = () => {
    dispatch(cancelRun());
    setIsPickerOpen(true);
  };

  return (
    <Page>
      <ScreenHeader
        title={t('action.measure')}
        isClosable
        accessory={
          <View className="pr-2">
            <BatteryLevel />
          </View>
        }
      />
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-2">
        <ProfileChip onPress={openPicker} />
        <MeasureStatus phase={phase} />
        <LowBatteryWarning />
      </ScrollView>
      <View className="gap-2 px-gutter pb-2">
        {/* "Added to history" would contradict "Not saved". */}
        {phase === 'unsaved' ? null : <UndoBar />}
        <MeasureActions phase={phase} onOpenPicker={openPicker} />
      </View>
      <ProfileSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
      <DiscardGuard isActive={phase === 'unsaved'} />
    </Page>
  );
};

export default Measure;
