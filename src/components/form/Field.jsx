import { View } from 'react-native';
import AppText from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

export const getUnderlineClass = ({ error, isFocused = false }) => {
  if (error) {
    return 'border-b-2 border-danger';
  }
  return isFocused ? 'border-b-2 border-primary' : 'border-b-2 border-outline';
};

/** A label above a control, and its error or hint below. */
const Field = ({ label, hint, error, children }) => {
  useAnnouncement(error?.message);
  return (
    <View className="gap-1.5">
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="captionStrong" tone="danger">
          {error.message}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

export default Field;
