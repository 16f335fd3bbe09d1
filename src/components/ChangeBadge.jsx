import { useFormatter } from '../context/FormatterContext';
import { getDisplayedChange } from '../rules/units';
import Badge from './Badge';

const ChangeBadge = ({ fromCm, toCm }) => {
  const { formatChange, unit } = useFormatter();
  return (
    <Badge
      text={formatChange(fromCm, toCm)}
      isHighlighted={getDisplayedChange(fromCm, toCm, unit) > 0}
    />
  );
};

export default ChangeBadge;
