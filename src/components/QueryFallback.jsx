import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { faTriangleExclamation } from '../constants/icons';
import { useColors } from '../context/ThemeContext';
import EmptyState from './EmptyState';

/** Shown in place of a query's content while it loads or after it fails. */
const QueryFallback = ({ query }) => {
  const { t } = useTranslation();
  const colors = useColors();

  return query.isError ? (
    <EmptyState
      icon={faTriangleExclamation}
      tone="caution"
      title={t('loading.failedTitle')}
      message={t('loading.failedMessage')}
      action={{ label: t('action.tryAgain'), onPress: query.refetch }}
    />
  ) : (
    <View className="py-24">
      <ActivityIndicator
        aria-label={t('loading.label')}
        size="large"
        color={colors.primaryText}
      />
    </View>
  );
};

export default QueryFallback;
