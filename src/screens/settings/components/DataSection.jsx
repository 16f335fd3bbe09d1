import { useTranslation } from 'react-i18next';
import Footnote from '../../../components/Footnote';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { useStartImport } from '../../../components/useStartImport';
import {
  faArrowUpFromBracket,
  faFileImport,
  faShieldHalved,
} from '../../../constants/icons';
import { useExport } from '../useExport';
import { useLastExportText } from '../useLastExportText';
import SettingRow from './SettingRow';

const DataSection = () => {
  const { t } = useTranslation();
  const { isExporting, runExport } = useExport();
  const startImport = useStartImport();
  const lastExportText = useLastExportText();

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <SettingRow
          icon={faArrowUpFromBracket}
          title={t('settings.export')}
          subtitle={isExporting ? t('settings.exporting') : lastExportText}
          disabled={isExporting}
          onPress={runExport}
        />
        <SettingRow
          icon={faFileImport}
          title={t('import.title')}
          onPress={startImport}
        />
      </RowGroup>
      <Footnote icon={faShieldHalved} text={t('settings.backupNote')} />
    </Section>
  );
};

export default DataSection;
