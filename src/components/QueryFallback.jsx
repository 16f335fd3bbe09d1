import { useTranslation } from 'react-i18next';
import { faTriangleExclamation } from '../constants/icons';
import EmptyState from './EmptyState';
import LoadingIndicator from './LoadingIndicator';

/** Shown in place of a query's content while it loads or after it fails. */
const QueryFallback = ({ query }) => {
  const { t } = useTranslation();
  return query.isError ? (
    <EmptyState
      icon={faTriangleExclamation}
      tone="caution"
      title={t('loading.failedTitle')}
      message={t('loading.failedMessage')}
      action={{ label: t('action.tryAgain'), onPress: query.refetch }}
    />
  ) : (
    <LoadingIndicator label={t('loading.label')} />
  );
};

export default QueryFallback;
