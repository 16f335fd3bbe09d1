import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import SegmentedControl from '../../../components/SegmentedControl';
import { faGlobe, faRuler } from '../../../constants/icons';
import { ROUTES } from '../../../constants/routes';
import { LANGUAGES } from '../../../localization/languages';
import { useWriteDispatch } from '../../../store/hooks';
import {
  selectLanguage,
  selectUnit,
} from '../../../store/settings/settingsSlice';
import { saveSettings } from '../../../store/settings/settingsThunks';
import SettingRow from './SettingRow';

const DisplaySection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchWrite = useWriteDispatch();
  const unit = useSelector(selectUnit);
  const language = useSelector(selectLanguage);

  return (
    <Section title={t('settings.display')}>
      <RowGroup>
        <SettingRow
          icon={faRuler}
          title={t('settings.units')}
          control={
            <SegmentedControl
              isCompact
              label={t('settings.units')}
              options={[
                { value: 'cm', label: t('unit.cm') },
                { value: 'ftin', label: t('unit.ftin') },
              ]}
              value={unit}
              onChange={value => dispatchWrite(saveSettings({ unit: value }))}
            />
          }
        />
        <SettingRow
          icon={faGlobe}
          title={t('language.title')}
          value={LANGUAGES[language].name}
          onPress={() => navigation.navigate(ROUTES.LANGUAGE)}
        />
      </RowGroup>
    </Section>
  );
};

export default DisplaySection;
