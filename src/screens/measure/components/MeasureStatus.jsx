import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../../../components/Icon';
import OpenSettingsButton from '../../../components/OpenSettingsButton';
import TipList from '../../../components/TipList';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { LINK_FAILURE } from '../../../constants/deviceLink';
import {
  faChild,
  faLinkSlash,
  faTriangleExclamation,
  faUserGroup,
  faWifi,
} from '../../../constants/icons';
import { selectConnectionFailure } from '../../../store/device/deviceSlice';
import { useProfiles } from '../../../store/hooks';
import { selectRunFailure } from '../../../store/run/runSlice';
import Caption from './Caption';
import LiveReadout from './LiveReadout';
import ResultReadout from './ResultReadout';
import Ring, { useRingSize } from './Ring';

const Prompt = ({ icon, tone = 'primaryText', title, message }) => {
  const ringSize = useRingSize();
  useAnnouncement(title);
  return (
    <>
      <Ring>
        <Icon icon={icon} tone={tone} size={Math.round(ringSize * 0.38)} />
      </Ring>
      <Caption title={title} message={message} />
    </>
  );
};

const NoProfilePrompt = () => {
  const { t } = useTranslation();
  const isHouseholdEmpty = useProfiles().length === 0;
  return (
    <Prompt
      icon={faUserGroup}
      title={
        isHouseholdEmpty ? t('home.empty.title') : t('measure.noProfile.title')
      }
      message={t('measure.noProfile.message')}
    />
  );
};

const UnpairedPrompt = () => {
  const { t } = useTranslation();
  return (
    <Prompt
      icon={faWifi}
      title={t('measure.unpaired.title')}
      message={t('measure.unpaired.message')}
    />
  );
};

const ReconnectPrompt = () => {
  const { t } = useTranslation();
  const reason =
    useSelector(selectConnectionFailure) ?? LINK_FAILURE.DISCONNECTED;
  const wasRunInterrupted = useSelector(selectRunFailure) !== null;
  const advice = t(`linkFailure.${reason}.message`);
  return (
    <>
      <Prompt
        icon={faLinkSlash}
        tone="caution"
        title={t(`linkFailure.${reason}.title`)}
        message={
          wasRunInterrupted ? t('measure.interrupted', { advice }) : advice
        }
      />
      {reason === LINK_FAILURE.PERMISSION_DENIED ? (
        <OpenSettingsButton />
      ) : null}
    </>
  );
};

const FailurePrompt = () => {
  const { t } = useTranslation();
  const reason = useSelector(selectRunFailure);
  return (
    <Prompt
      icon={faTriangleExclamation}
      tone="caution"
      title={t(`measure.failure.${reason}.title`)}
      message={t(`measure.failure.${reason}.message`)}
    />
  );
};

const PostureAdvice = () => {
  const { t } = useTranslation();
  return (
    <>
      <Prompt icon={faChild} title={t('measure.posture.title')} />
      <View className="max-w-full self-center">
        <TipList
          tips={[
            t('measure.posture.feet'),
            t('measure.posture.head'),
            t('measure.posture.still'),
          ]}
        />
      </View>
    </>
  );
};

const COMPONENTS_BY_PHASE = {
  noProfile: NoProfilePrompt,
  unpaired: UnpairedPrompt,
  disconnected: ReconnectPrompt,
  ready: PostureAdvice,
  running: LiveReadout,
  failed: FailurePrompt,
  saving: ResultReadout,
  saved: ResultReadout,
  unsaved: ResultReadout,
};

const MeasureStatus = ({ phase }) => {
  const PhaseContent = COMPONENTS_BY_PHASE[phase];
  return <PhaseContent />;
};

export default MeasureStatus;
