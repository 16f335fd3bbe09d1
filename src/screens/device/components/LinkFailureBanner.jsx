import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import OpenSettingsButton from '../../../components/OpenSettingsButton';
import { LINK_FAILURE } from '../../../constants/deviceLink';

const LinkFailureBanner = ({ reason, onRetry }) => {
  const { t } = useTranslation();
  return (
    <Banner
      title={t(`linkFailure.${reason}.title`)}
      message={t(`linkFailure.${reason}.message`)}
    >
      {reason === LINK_FAILURE.PERMISSION_DENIED ? (
        <OpenSettingsButton />
      ) : null}
      {reason === LINK_FAILURE.UNSUPPORTED ? null : (
        <Button
          label={t('action.retry')}
          variant="secondary"
          isCompact
          onPress={onRetry}
        />
      )}
    </Banner>
  );
};

export default LinkFailureBanner;
