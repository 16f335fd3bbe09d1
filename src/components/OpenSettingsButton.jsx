import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { openSystemSettings } from '../store/systemThunks';
import Button from './Button';

const OpenSettingsButton = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Button
      label={t('action.openSettings')}
      variant="secondary"
      isCompact
      onPress={() => dispatch(openSystemSettings())}
    />
  );
};

export default OpenSettingsButton;
