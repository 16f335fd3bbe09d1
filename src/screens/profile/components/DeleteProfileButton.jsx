import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useDeletionDialog } from '../../../components/useDeletionDialog';
import { faTrashCan } from '../../../constants/icons';

const DeleteProfileButton = ({ profile, onConfirm }) => {
  const { t } = useTranslation();
  const { isOpen, recordCount, openDialog, closeDialog } = useDeletionDialog(
    profile.id,
  );

  return (
    <>
      <Button
        label={t('action.delete')}
        variant="dangerOutline"
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isOpen}
        onClose={closeDialog}
        icon={faTrashCan}

        title={t('profileForm.delete.title', { name: profile.name })}
        message={t('profileForm.delete.message', { count: recordCount })}
        confirmLabel={t('action.delete')}
        onConfirm={onConfirm}
      />
    </>
  );
};

export default DeleteProfileButton;
