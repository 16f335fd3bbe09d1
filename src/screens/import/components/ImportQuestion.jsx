import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Avatar from '../../../components/Avatar';
import EmptyState from '../../../components/EmptyState';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { faChevronRight, faFileCircleQuestion } from '../../../constants/icons';
import { useFormatter } from '../../../context/FormatterContext';
import { getLocalTimestamp } from '../../../rules/dates';
import { answerImportQuestion } from '../../../store/data/importThunks';
import { useProfiles } from '../../../store/hooks';
import NewOwnerForm from './NewOwnerForm';

const ImportQuestion = ({ question }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatAge, formatDate } = useFormatter();
  const profiles = useProfiles();
  const { type, example } = question;

  const options =
    type === 'owner'
      ? profiles.map(profile => ({
          value: { id: profile.id, name: profile.name },
          profile,
        }))
      : question.options;

  const describeOption = ({
    value,
    profile,
    isoDate,
    header,
    example: cell,
  }) => {
    if (profile) {
      return {
        title: profile.name,
        subtitle: formatAge(profile),
        leading: <Avatar profile={profile} size={40} />,
      };
    }
    if (type === 'person') {
      return { title: t('profileForm.addTitle') };
    }
    if (type === 'dateOrder') {
      return { title: formatDate(getLocalTimestamp(isoDate), 'long') };
    }
    if (type === 'unit') {
      return { title: t(`import.unit.${value}`) };
    }
    return value === null
      ? { title: t('import.noColumn') }
      : {
          title: header || t('import.column', { number: value + 1 }),
          subtitle: cell,
        };
  };

  const submitAnswer = value => dispatch(answerImportQuestion(question, value));

  return (
    <>
      <EmptyState
        icon={faFileCircleQuestion}
        title={t(`import.question.${type}`, { example })}
        message={t('import.questionHint')}
      />
      {options.length > 0 ? (
        <RowGroup>
          {options.map(option => (
            <ListRow
              key={JSON.stringify(option.value)}
              {...describeOption(option)}
              trailing={<Icon icon={faChevronRight} tone="muted" size={14} />}
              onPress={() => submitAnswer(option.value)}
            />
          ))}
        </RowGroup>
      ) : null}
      {type === 'owner' ? <NewOwnerForm onSubmit={submitAnswer} /> : null}
    </>
  );
};

export default ImportQuestion;
