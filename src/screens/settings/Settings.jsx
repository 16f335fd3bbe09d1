import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import TabPage from '../../components/TabPage';
import { APP_VERSION } from '../../constants/version';
import DataSection from './components/DataSection';
import DeviceSection from './components/DeviceSection';
import DisplaySection from './components/DisplaySection';
import EraseButton from './components/EraseButton';

const Settings = () => {
  const { t } = useTranslation();
  return (
    <TabPage title={t('settings.title')}>
      <DisplaySection />
      <DeviceSection />
      <DataSection />
      <EraseButton />
      <AppText variant="caption" tone="muted" className="text-center">
        {t('settings.version', { version: APP_VERSION })}
      </AppText>
    </TabPage>
  );
};

export default Settings;
