import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faTriangleExclamation } from '../constants/icons';
import Button from './Button';
import Dialog from './Dialog';

/** While `isActive`, asks before any navigation removes the screen. */
const DiscardGuard = ({ isActive }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <Dialog
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon={faTriangleExclamation}
      tone="caution"
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.stay')}
    >
      <Button
        label={t('action.discard')}
        variant="danger"
        onPress={handleDiscard}
      />
    </Dialog>
  );
};

export default DiscardGuard;
