import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showNotice } from '../store/notice/noticeSlice';
import { countRecords } from '../store/records/recordThunks';

/**
 * State for a dialog that opens only once it can say how many records will be
 * lost: those of `profileId`, or everyone's when it is null.
 */
export const useDeletionDialog = profileId => {
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [recordCount, setRecordCount] = useState(0);

  const openDialog = async () => {
    try {
      setRecordCount(await dispatch(countRecords(profileId)));
      setIsOpen(true);
    } catch {
      dispatch(showNotice({ key: 'loading.failedTitle', isError: true }));
    }
  };

  return {
    isOpen,
    recordCount,
    openDialog,
    closeDialog: () => setIsOpen(false),
  };
};
