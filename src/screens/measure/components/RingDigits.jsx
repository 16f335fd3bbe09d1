import { Fragment } from 'react';
import { Text } from 'react-native';
import { useFormatter } from '../../../context/FormatterContext';
import { useRingSize } from './Ring';

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };
const NO_READING_TEXT = '– – –';

/** A height sized to the ring: "cm" sits below the digits, ft and in beside them. */
const RingDigits = ({ heightCm }) => {
  const { getHeightParts, unit } = useFormatter();
  const ringSize = useRingSize();
  const isMetric = unit === 'cm';
  const digitStyle = { fontSize: ringSize * (isMetric ? 0.27 : 0.2) };
  const symbolStyle = { fontSize: Math.max(14, ringSize * 0.075) };
  const separator = isMetric ? '\n' : ' ';

  if (heightCm === null) {
    return (
      <Text
        aria-hidden
        allowFontScaling={false}
        className="font-sans-regular text-muted"
        style={{ fontSize: ringSize * 0.16 }}
      >
        {NO_READING_TEXT}
      </Text>
    );
  }

  return (
    <Text
      allowFontScaling={false}
      className="text-center font-sans-regular text-muted"
      style={symbolStyle}
    >
      {getHeightParts(heightCm).map(({ value, symbol }, index) => (
        <Fragment key={symbol}>
          {index > 0 ? separator : null}
          <Text
            className="font-sans-bold text-ink"
            style={[TABULAR_DIGITS, digitStyle]}
          >
            {value}
          </Text>
          {separator}
          {symbol}
        </Fragment>
      ))}
    </Text>
  );
};

export default RingDigits;
