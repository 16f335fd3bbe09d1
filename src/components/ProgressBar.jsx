import { View } from 'react-native';
import AppText from './AppText';

const ProgressBar = ({ label, fraction }) => {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 py-2"
    >
      <View className="h-2.5 overflow-hidden rounded-full bg-track">
        <View
          className="h-full rounded-full bg-primary"
          style={{ width: `${percent}%` }}
        />
      </View>
      <AppText variant="caption" tone="muted" className="text-center">
        {label}
      </AppText>
    </View>
  );
};

export default ProgressBar;
