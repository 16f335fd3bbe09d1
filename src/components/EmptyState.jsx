import { View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconDisc from './IconDisc';

/** @param {{label: string, onPress: () => void}} [action] */
const EmptyState = ({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  children,
}) => (
  <Card className="gap-5 p-6">
    <View className="items-center gap-2">
      <IconDisc icon={icon} tone={tone} size={84} />
      <AppText role="heading" variant="figure" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="w-full text-center">
        {message}
      </AppText>
    </View>
    {children}
    {action ? <Button {...action} /> : null}
    {secondaryAction ? (
      <Button {...secondaryAction} variant="tinted" className="-mt-2.5" />
    ) : null}
  </Card>
);

export default EmptyState;
