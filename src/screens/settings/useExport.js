import { useState } from 'react';
import { exportCsv } from '../../store/data/exportThunks';
import { useWriteDispatch } from '../../store/hooks';

export const useExport = () => {
  const dispatchWrite = useWriteDispatch();
  const [isExporting, setIsExporting] = useState(false);

  const runExport = async () => {
    setIsExporting(true);
    await dispatchWrite(exportCsv());
    setIsExporting(false);
  };

  return { isExporting, runExport };
};
