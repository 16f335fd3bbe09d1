import { Fragment } from 'react';
import { Text } from 'react-native';
import { useFormatter } from '../context/FormatterContext';
import AppText from './AppText';

/** A height with bold digits and smaller unit symbols. */
const HeightText = ({ heightCm, variant = 'figure' }) => {
  const { getHeightParts } = useFormatter();
  const symbolSize = variant === 'display' ? 'text-[17px]' : 'text-[13px]';

  return (
    <AppText variant={variant}>
      {getHeightParts(heightCm).map(({ value, symbol }, index) => (
        <Fragment key={symbol}>
          {index > 0 ? ` ${value}` : value}
          <Text className={`font-sans-regular text-muted ${symbolSize}`}>
            {` ${symbol}`}
          </Text>
        </Fragment>
      ))}
    </AppText>
  );
};

export default HeightText;
