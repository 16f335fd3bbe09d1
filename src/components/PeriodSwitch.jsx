import { useTranslation } from 'react-i18next';
import { PERIODS } from '../rules/periods';
import SegmentedControl from './SegmentedControl';

const PeriodSwitch = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('chart.periodLabel')}
      options={PERIODS.map(period => ({
        value: period,
        label: t(`chart.period.${period}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
};

export default PeriodSwitch;
