import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import { useDeletionDialog } from '../../../components/useDeletionDialog';
import { faTrashCan } from '../../../constants/icons';

const DeleteProfileButton = ({ profile, onConfirm }) => {
  const { t } = useTranslation();
  const { isOpen, recordCount, openDialog, closeDialog } = useDeletionDialog(
    profile.id,
  );

  const handleConfirm = () => {
    closeDialog();
    onConfirm();
  };

  return (
    <>
      <Button
        label={t('action.delete')}
        variant="dangerOutline"
        onPress={openDialog}
      />
      <Dialog
        isOpen={isOpen}
        onClose={closeDialog}
        icon={faTrashCan}
        tone="danger"
        title={t('profileForm.delete.title', { name: profile.name })}
        message={t('profileForm.delete.message', { count: recordCount })}
      >
        <Button
          label={t('action.delete')}
          variant="danger"
          onPress={handleConfirm}
        />
      </Dialog>
    </>
  );
};

export default DeleteProfileButton;
