import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { faTriangleExclamation } from '../../../constants/icons';
import { HEIGHT_RANGE_MM } from '../../../constants/limits';
import { useFormatter } from '../../../context/FormatterContext';

const PAGE_SIZE = 30;
const MAX_VALUE_LENGTH = 60;

const ProblemList = ({ problems }) => {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  return (
    <Section title={t('import.problemsTitle', { number: problems.length })}>
      <RowGroup>
        {problems.slice(0, shownCount).map(({ line, cause, value }, index) => (
          <ListRow
            key={index}
            leading={<Icon icon={faTriangleExclamation} tone="caution" />}
            title={t('import.line', { line })}
            subtitle={t(`import.problem.${cause}`, {
              value: value.slice(0, MAX_VALUE_LENGTH),
              ...formatRange(HEIGHT_RANGE_MM),
            })}
          />
        ))}
      </RowGroup>
      {problems.length > shownCount ? (
        <Button
          label={t('import.showMore')}
          variant="plain"
          isCompact
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      ) : null}
    </Section>
  );
};

export default memo(ProblemList);
