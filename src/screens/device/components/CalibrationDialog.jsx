import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import ProgressBar from '../../../components/ProgressBar';
import { faCrosshairs } from '../../../constants/icons';
import {
  MOUNT_RANGE_MM,
  STABLE_READING_COUNT,
} from '../../../constants/limits';
import { useFormatter } from '../../../context/FormatterContext';
import {
  selectIsRunActive,
  selectLiveReading,
  selectRunFailure,
} from '../../../store/run/runSlice';

const CalibrationProgress = () => {
  const { t } = useTranslation();
  const { stableCount } = useSelector(selectLiveReading);
  return (
    <ProgressBar
      label={t('measure.steadyCount', {
        current: stableCount,
        total: STABLE_READING_COUNT,
      })}
      fraction={stableCount / STABLE_READING_COUNT}
    />
  );
};

/** Shows a calibration while it runs, and any outcome that needs a decision. */
const CalibrationDialog = ({ result, onAccept, onRetry, onClose }) => {
  const { t } = useTranslation();
  const { formatHeight, formatRange } = useFormatter();
  const isFocused = useIsFocused();
  const isRunning = useSelector(selectIsRunActive);
  const runFailure = useSelector(selectRunFailure);
  const state = isRunning ? 'running' : (result?.verdict ?? runFailure);
  if (state === null || !isFocused) {
    return null;
  }

  const values = {
    ...formatRange(MOUNT_RANGE_MM),
    measured: result && formatHeight(result.measuredCm),
    expected: state === 'mismatch' ? formatHeight(result.expectedCm) : null,
  };

  return (
    <Dialog
      isOpen
      onClose={onClose}
      icon={faCrosshairs}
      tone={isRunning ? 'primaryText' : 'caution'}
      title={t(`calibration.state.${state}.title`)}
      message={t(`calibration.state.${state}.message`, values)}
      cancelLabel={state === 'mismatch' ? t('calibration.keep', values) : null}
    >
      {isRunning ? <CalibrationProgress /> : null}
      {state === 'mismatch' ? (
        <Button label={t('calibration.use', values)} onPress={onAccept} />
      ) : null}
      {isRunning || state === 'mismatch' ? null : (
        <Button label={t('action.retry')} onPress={onRetry} />
      )}
    </Dialog>
  );
};

export default CalibrationDialog;
