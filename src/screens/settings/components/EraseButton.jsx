import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useDeletionDialog } from '../../../components/useDeletionDialog';
import { faTrashCan } from '../../../constants/icons';
import { ROUTES } from '../../../constants/routes';
import { selectReminders } from '../../../store/api';
import { eraseAllData } from '../../../store/data/eraseThunks';
import { useProfiles, useWriteDispatch } from '../../../store/hooks';
import { selectNotice } from '../../../store/notice/noticeSlice';
import { useExport } from '../useExport';
import { useLastExportText } from '../useLastExportText';

const EraseButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const dispatchWrite = useWriteDispatch();
  const { isExporting, runExport } = useExport();
  const lastExportText = useLastExportText();
  const { isOpen, recordCount, openDialog, closeDialog } =
    useDeletionDialog(null);
  const profileCount = useProfiles().length;
  const reminderCount = useSelector(selectReminders).length;

  const handleExport = async () => {
    await runExport();
    // The dialog would cover the notice that the backup failed.
    if (selectNotice(store.getState())?.isError) {
      closeDialog();
    }
  };

  const handleErase = async () => {
    if (await dispatchWrite(eraseAllData())) {
      navigation.reset({ index: 0, routes: [{ name: ROUTES.WELCOME }] });
    }
  };

  return (
    <>
      <Button
        label={t('settings.erase.action')}
        variant="dangerOutline"
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isOpen}
        onClose={closeDialog}
        icon={faTrashCan}
        confirmLabel={t('settings.erase.confirm')}
        onConfirm={handleErase}
        isBusy={isExporting}
        title={t('settings.erase.title')}
        message={t('settings.erase.message', {
          people: t('count.people', { count: profileCount }),
          measurements: t('count.measurements', { count: recordCount }),
          reminders: t('count.reminders', { count: reminderCount }),
        })}
      >
        <AppText variant="captionStrong" className="text-center">
          {lastExportText}
        </AppText>
        <Button
          label={t('settings.erase.exportFirst')}
          variant="tinted"
          isBusy={isExporting}
          onPress={handleExport}
        />
      </ConfirmDialog>
    </>
  );
};

export default EraseButton;
