import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { faCrosshairs } from '../../../constants/icons';
import { useFormatter } from '../../../context/FormatterContext';
import {
  CALIBRATION_DISTANCE_RANGE_MM,
  evaluateCalibration,
} from '../../../rules/calibration';
import { convertMmToCm } from '../../../rules/units';
import { showNotice } from '../../../store/notice/noticeSlice';
import { cancelRun, startRun } from '../../../store/run/runThunks';
import CalibrationDialog from './CalibrationDialog';

/** @param {number | null} expectedCm The mount height entered or stored. */
const CalibrationCard = ({ deviceId, expectedCm, onCalibrated }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatHeight } = useFormatter();
  const [result, setResult] = useState(null);

  const closeDialog = () => {
    dispatch(cancelRun());
    setResult(null);
  };

  const acceptHeight = measuredCm => {
    closeDialog();
    onCalibrated(measuredCm);
    dispatch(
      showNotice({
        key: 'notice.calibrated',
        values: { height: formatHeight(measuredCm) },
      }),
    );
  };

  const handleStableDistance = distanceMm => {
    const verdict = evaluateCalibration(distanceMm, expectedCm);
    const measuredCm = convertMmToCm(distanceMm);
    if (verdict === 'accepted') {
      acceptHeight(measuredCm);
    } else {
      setResult({ verdict, measuredCm, expectedCm });
    }
  };

  const startCalibration = () => {
    Keyboard.dismiss();
    setResult(null);
    dispatch(
      startRun({
        deviceId,
        distanceRangeMm: CALIBRATION_DISTANCE_RANGE_MM,
        onStable: handleStableDistance,
      }),
    );
  };

  return (
    <Card className="gap-3 p-4">
      <View className="gap-0.5">
        <AppText variant="strong">{t('calibration.title')}</AppText>
        <AppText variant="caption" tone="muted">
          {t('calibration.message')}
        </AppText>
      </View>
      <Button
        label={t('calibration.start')}
        icon={faCrosshairs}
        variant="tinted"
        isCompact
        onPress={startCalibration}
      />
      <CalibrationDialog
        result={result}
        onAccept={() => acceptHeight(result.measuredCm)}
        onRetry={startCalibration}
        onClose={closeDialog}
      />
    </Card>
  );
};

export default CalibrationCard;
