import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import { faLifeRing } from '../../constants/icons';

const Recovery = ({ reason, onRetry }) => {
  const { t } = useTranslation();
  return (
    <Page>
      <ScrollView contentContainerClassName="grow justify-center p-gutter">
        <EmptyState
          icon={faLifeRing}
          tone="caution"
          title={t(`recovery.${reason}.title`)}
          message={t(`recovery.${reason}.message`)}
          action={{ label: t('action.tryAgain'), onPress: onRetry }}
        />
      </ScrollView>
    </Page>
  );
};

export default Recovery;
