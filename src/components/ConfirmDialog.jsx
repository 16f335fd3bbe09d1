import Button from './Button';
import Dialog from './Dialog';

/** A Dialog that closes before `onConfirm` runs, so a failure notice is not covered. */
const ConfirmDialog = ({
  confirmLabel,
  onConfirm,
  isBusy,
  children,
  ...dialogProps
}) => {
  const handleConfirm = () => {
    dialogProps.onClose();
    onConfirm();
  };

  return (
    <Dialog tone="danger" {...dialogProps}>
      {children}
      <Button
        label={confirmLabel}
        variant="danger"
        isBusy={isBusy}
        onPress={handleConfirm}
      />
    </Dialog>
  );
};

export default ConfirmDialog;
