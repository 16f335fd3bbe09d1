import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import LoadingIndicator from '../../components/LoadingIndicator';
import ScrollPage from '../../components/ScrollPage';
import { faFileCircleExclamation } from '../../constants/icons';
import { selectImport, setImportFile } from '../../store/data/importSlice';
import { pickImportFile } from '../../store/data/importThunks';
import ImportQuestion from './components/ImportQuestion';
import ImportReview from './components/ImportReview';

const Import = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { review } = useSelector(selectImport);

  // Frees the file's text, which can be 20 MB.
  useEffect(
    () => () => {
      dispatch(setImportFile(null));
    },
    [dispatch],
  );

  if (review?.plan) {
    return <ImportReview plan={review.plan} problems={review.problems} />;
  }

  const { question, refusal } = review ?? {};
  return (
    <ScrollPage title={t('import.title')}>
      {review === null ? (
        <LoadingIndicator label={t('import.reading')} />
      ) : null}
      {question ? <ImportQuestion question={question} /> : null}
      {refusal ? (
        <EmptyState
          icon={faFileCircleExclamation}
          tone="caution"
          title={t('import.refusedTitle')}
          message={t(`import.refusal.${refusal.reason}`, {
            line: refusal.line,
          })}
          action={{
            label: t('import.chooseAnother'),
            onPress: () => dispatch(pickImportFile()),
          }}
        />
      ) : null}
    </ScrollPage>
  );
};

export default Import;
