import { useCallback, useEffect, useState } from 'react';
import { UnsupportedSchemaError } from '../database/prepareDatabase';
import { startLifecycle } from './lifecycleThunks';
import { openStore } from './openStore';

/** Opens the store on mount, and keeps it subscribed to system events. */
export const useStoreStartup = (services, i18n) => {
  const [store, setStore] = useState(null);
  const [failureReason, setFailureReason] = useState(null);

  const runStartup = useCallback(async () => {
    setFailureReason(null);
    try {
      setStore(await openStore(services, i18n));
    } catch (error) {
      setFailureReason(
        error instanceof UnsupportedSchemaError ? 'newerSchema' : 'unreadable',
      );
    }
  }, [i18n, services]);

  useEffect(() => {
    runStartup();
  }, [runStartup]);

  useEffect(() => store?.dispatch(startLifecycle()), [store]);

  return { store, failureReason, retryStartup: runStartup };
};
