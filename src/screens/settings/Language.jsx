import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Footnote from '../../components/Footnote';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollPage from '../../components/ScrollPage';
import { faCircleCheck, faCircleInfo } from '../../constants/icons';
import { LANGUAGES } from '../../localization/languages';
import { useWriteDispatch } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSlice';
import { saveLanguage } from '../../store/settings/settingsThunks';

const Language = () => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const { language } = useSelector(selectSettings);
  const options = { system: { name: t('language.system') }, ...LANGUAGES };

  return (
    <ScrollPage title={t('language.title')}>
      <RowGroup role="radiogroup" aria-label={t('language.title')}>
        {Object.entries(options).map(([code, { name }]) => (
          <ListRow
            key={code}
            role="radio"
            title={name}
            aria-checked={code === language}
            isHighlighted={code === language}
            trailing={
              code === language ? (
                <Icon icon={faCircleCheck} tone="primaryText" size={24} />
              ) : null
            }
            onPress={() => dispatchWrite(saveLanguage(code))}
          />
        ))}
      </RowGroup>
      <Footnote icon={faCircleInfo} text={t('language.note')} />
    </ScrollPage>
  );
};

export default Language;
