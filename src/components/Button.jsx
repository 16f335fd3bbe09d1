import { ActivityIndicator } from 'react-native';
import { useColors } from '../context/ThemeContext';
import AppText from './AppText';
import DoubleTapGuard from './DoubleTapGuard';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { surface: 'bg-primary', tone: 'onPrimary' },
  secondary: { surface: 'border border-border bg-card', tone: 'ink' },
  tinted: { surface: 'bg-primaryTint', tone: 'primaryText' },
  plain: { surface: 'bg-transparent', tone: 'ink' },
  inverse: { surface: 'bg-white', tone: 'forestDeep' },
  danger: { surface: 'bg-danger', tone: 'onPrimary' },
  dangerOutline: { surface: 'border border-danger', tone: 'danger' },
};

const Button = ({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  className,
}) => {
  const colors = useColors();
  const { surface, tone } = VARIANTS[variant];
  const height = isCompact ? 'min-h-[46px]' : 'min-h-[54px]';

  return (
    <DoubleTapGuard className={className}>
      <Touchable
        label={label}
        onPress={onPress}
        disabled={isBusy}
        aria-busy={isBusy}

        className={`flex-row items-center justify-center gap-2 rounded-full px-4 py-2 ${height} ${surface}`}
      >
        {isBusy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : null}
        {icon && !isBusy ? <Icon icon={icon} tone={tone} /> : null}
        <AppText
          variant={isCompact ? 'strong' : 'heading'}
          tone={tone}
          numberOfLines={2}
          className="shrink text-center"
        >
          {label}
        </AppText>
      </Touchable>
    </DoubleTapGuard>
  );
};

export default Button;
