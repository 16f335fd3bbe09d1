import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useAnnouncement } from '../../../components/useAnnouncement';
import {
  faCircleCheck,
  faCircleNotch,
  faTriangleExclamation,
} from '../../../constants/icons';
import { STABLE_READING_COUNT } from '../../../constants/limits';
import { useFormatter } from '../../../context/FormatterContext';
import { useProfile } from '../../../store/hooks';
import { selectResult } from '../../../store/measure/measureSlice';
import Caption from './Caption';
import ChangeSummary from './ChangeSummary';
import Ring, { useRingSize } from './Ring';
import RingDigits from './RingDigits';

const MIN_RING_SIZE_FOR_ICON = 220;

const STYLES_BY_STATUS = {
  saving: { icon: faCircleNotch, tone: 'primaryText' },
  saved: { icon: faCircleCheck, tone: 'primaryText' },
  unsaved: { icon: faTriangleExclamation, tone: 'caution' },
};

const ResultReadout = () => {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();
  const { status, measurement, previous } = useSelector(selectResult);
  const profile = useProfile(measurement.profileId);
  const { icon, tone } = STYLES_BY_STATUS[status];
  const isRingSmall = useRingSize() < MIN_RING_SIZE_FOR_ICON;

  useAnnouncement(
    status === 'saving'
      ? null
      : t(`measure.announcement.${status}`, {
          name: profile.name,
          height: formatHeight(measurement.heightCm),
        }),
  );

  return (
    <>
      <Ring filledCount={STABLE_READING_COUNT} tone={tone}>
        <View className="absolute top-[19%] flex-row items-center gap-1.5">
          {isRingSmall ? null : <Icon icon={icon} tone={tone} />}
          <AppText
            variant={isRingSmall ? 'badge' : 'strong'}
            tone={tone}
            allowFontScaling={false}
          >
            {t(`measure.result.${status}`)}
          </AppText>
        </View>
        <RingDigits heightCm={measurement.heightCm} />
      </Ring>
      {status === 'saved' ? (
        <ChangeSummary
          measurement={measurement}
          previous={previous}
          isChild={profile.isChild}
        />
      ) : null}
      {status === 'unsaved' ? (
        <Caption
          title={t('measure.unsaved.title')}
          message={t('measure.unsaved.message')}
        />
      ) : null}
    </>
  );
};

export default ResultReadout;
