import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useSecondsLeft } from '../../../components/useSecondsLeft';
import { STABLE_READING_COUNT } from '../../../constants/limits';
import { computeHeightCm } from '../../../rules/height';
import { selectPairedDevice } from '../../../store/device/deviceSlice';
import {
  selectLiveReading,
  selectRunDeadline,
} from '../../../store/run/runSlice';
import { joinDetails } from '../../../utils/joinDetails';
import Caption from './Caption';
import Ring from './Ring';
import RingDigits from './RingDigits';

const Coaching = ({ live, deadline }) => {
  const { t } = useTranslation();
  const secondsLeft = useSecondsLeft(deadline);
  const advice = t(`measure.coaching.${live.kind ?? 'waiting'}`);
  useAnnouncement(advice);

  return (
    <Caption
      title={advice}
      message={joinDetails(
        live.kind === 'outOfRange'
          ? t('measure.coaching.noTarget')
          : t('measure.steadyCount', {
              current: live.stableCount,
              total: STABLE_READING_COUNT,
            }),
        t('measure.secondsLeft', { seconds: secondsLeft }),
      )}
    />
  );
};

/** The only part of the screen that subscribes to live readings. */
const LiveReadout = () => {
  const { t } = useTranslation();
  const live = useSelector(selectLiveReading);
  const deadline = useSelector(selectRunDeadline);
  const { mountHeightCm } = useSelector(selectPairedDevice);
  const heightCm =
    live.distanceMm === null
      ? null
      : computeHeightCm(mountHeightCm, live.distanceMm);

  return (
    <>
      <Ring filledCount={live.stableCount}>
        <RingDigits heightCm={heightCm} />
      </Ring>
      {deadline === null ? (
        <Caption title={t('device.status.connecting')} />
      ) : (
        <Coaching live={live} deadline={deadline} />
      )}
    </>
  );
};

export default LiveReadout;
