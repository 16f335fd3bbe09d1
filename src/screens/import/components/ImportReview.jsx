import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Footnote from '../../../components/Footnote';
import ProgressBar from '../../../components/ProgressBar';
import RowGroup from '../../../components/RowGroup';
import ScrollPage from '../../../components/ScrollPage';
import Section from '../../../components/Section';
import { faCircleInfo } from '../../../constants/icons';
import { saveImport } from '../../../store/data/importThunks';
import { useWriteDispatch } from '../../../store/hooks';
import { toggleItem } from '../../../utils/toggleItem';
import PlanRow from './PlanRow';
import ProblemList from './ProblemList';

const ImportReview = ({ plan, problems }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchWrite = useWriteDispatch();
  const [excludedIds, setExcludedIds] = useState([]);
  const [progress, setProgress] = useState(null);

  const additions = plan.filter(
    ({ profile, isNew, measurements }) =>
      !excludedIds.includes(profile.id) && (isNew || measurements.length > 0),
  );

  const handleImport = async () => {
    setProgress(0);
    const isSaved = await dispatchWrite(saveImport(additions, setProgress));
    if (!isSaved) {
      setProgress(null);
    } else if (navigation.isFocused()) {
      navigation.popToTop();
    }
  };

  const renderFooter = () => {
    if (progress !== null) {
      return <ProgressBar label={t('import.saving')} fraction={progress} />;
    }
    return additions.length === 0 ? (
      <Button
        label={t('action.done')}
        variant="secondary"
        onPress={() => navigation.goBack()}
      />
    ) : (
      <Button label={t('import.confirm')} onPress={handleImport} />
    );
  };

  return (
    <ScrollPage title={t('import.title')} footer={renderFooter()}>
      <Footnote
        icon={faCircleInfo}
        text={
          additions.length === 0
            ? t('import.nothingNew')
            : t('import.reviewHint')
        }
      />
      {plan.length > 0 ? (
        <Section title={t('import.people')}>
          <RowGroup>
            {plan.map(entry => (
              <PlanRow
                key={entry.profile.id}
                entry={entry}
                isIncluded={additions.includes(entry)}
                onPress={() =>
                  setExcludedIds(toggleItem(excludedIds, entry.profile.id))
                }
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      {problems.length > 0 ? <ProblemList problems={problems} /> : null}
    </ScrollPage>
  );
};

export default ImportReview;
