import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '../../lib/theme';
import { Icon } from './Icon';
import { startCooldown, useIsCoolingDown } from './pressCooldown';
import { useTargetSize } from './targetSize';
import { Text } from './Text';

const VARIANTS = {
  primary: { classes: 'bg-fill', tone: 'white' },
  secondary: { classes: 'border-[1.5px] border-strong', tone: 'foreground' },
  outlined: { classes: 'border-[1.5px] border-accent', tone: 'link' },
  raised: { classes: 'border border-line bg-raised', tone: 'foreground' },
  danger: { classes: 'bg-danger', tone: 'white' },
  dangerOutlined: { classes: 'border-[1.5px] border-strong', tone: 'red' },
  link: { classes: '', tone: 'link' },
  white: { classes: 'bg-white', tone: 'fill' },
  overlay: { classes: 'border border-white/30 bg-black/50', tone: 'white' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  hasCooldown,
  disabled,
  onPress,
  className = '',
  ...props
}) {
  const { classes, tone } = VARIANTS[variant];
  const { colors } = useTheme();
  const targetSize = useTargetSize();
  const isCoolingDown = useIsCoolingDown(hasCooldown);

  function handlePress() {
    if (hasCooldown) startCooldown();
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={Boolean(disabled || isBusy) || isCoolingDown}
      onPress={handlePress}
      style={{ minHeight: isCompact ? targetSize : 56 }}
      className={`flex-row items-center justify-center gap-2 rounded-full ${isCompact ? 'px-4' : 'px-5'} py-1 active:opacity-70 ${classes} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} size={18} />}
      <Text variant={isCompact ? 'card' : 'button'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({ label, icon, variant = 'raised', disabled, onPress, children }) {
  const { classes, tone } = VARIANTS[variant];
  const size = useTargetSize();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={{ width: size, height: size }}
      className={`items-center justify-center rounded-full active:opacity-70 ${classes} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} tone={tone} size={21} />
      {children}
    </Pressable>
  );
}
