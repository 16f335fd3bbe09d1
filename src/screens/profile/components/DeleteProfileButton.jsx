import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import { faTrashCan } from '../../../constants/icons';
import { useGetRecordCountsQuery } from '../../../store/api';

const DeleteProfileButton = ({ profile, onConfirm }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: recordCounts } = useGetRecordCountsQuery();
  const count = recordCounts?.[profile.id] ?? 0;
  // Without the count, the dialog would understate what is lost.
  const isDialogOpen = isOpen && recordCounts !== undefined;

  const handleConfirm = () => {
    setIsOpen(false);
    onConfirm();
  };

  return (
    <>
      <Button
        label={t('action.delete')}
        variant="dangerOutline"
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        onClose={() => setIsOpen(false)}
        icon={faTrashCan}
        tone="danger"
        title={t('profileForm.delete.title', { name: profile.name })}
        message={t('profileForm.delete.message', { count })}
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
