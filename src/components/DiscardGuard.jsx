import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { faTriangleExclamation } from '../constants/icons';
import ConfirmDialog from './ConfirmDialog';

/** While `isActive`, asks before any navigation removes the screen. */
const DiscardGuard = ({ isActive }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon={faTriangleExclamation}
      tone="caution"
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.stay')}
      confirmLabel={t('action.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
};

export default DiscardGuard;
