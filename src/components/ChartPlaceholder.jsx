import { View } from 'react-native';
import { faChartLine } from '../constants/icons';
import AppText from './AppText';
import IconDisc from './IconDisc';

/** Holds a graph's space when there is nothing to plot. */
const ChartPlaceholder = ({ title, message, height }) => (
  <View
    className="items-center justify-center gap-1 p-6"
    style={{ minHeight: height }}
  >
    <IconDisc icon={faChartLine} size={64} />
    <AppText variant="heading" className="mt-2 text-center">
      {title}
    </AppText>
    <AppText variant="caption" tone="muted" className="text-center">
      {message}
    </AppText>
  </View>
);

export default ChartPlaceholder;
