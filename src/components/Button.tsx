import type { IconName } from '@/helpers/icons';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'on-accent' },
  secondary: { className: 'bg-raised', color: 'foreground' },
  surface: { className: 'bg-surface', color: 'foreground' },
  danger: { className: 'bg-danger-fill', color: 'foreground' },
  plain: { className: 'bg-transparent', color: 'muted' },
  link: { className: 'bg-transparent', color: 'accent' },
} as const;

/** A filled button loses its colour; the others keep their background and dim their label. */
const getDisabledAppearance = (variant: keyof typeof VARIANTS) =>
  variant === 'primary' || variant === 'danger'
    ? ({ className: 'bg-raised', color: 'muted' } as const)
    : ({
        className: VARIANTS[variant].className,
        color: 'placeholder',
      } as const);

const SIZES = {
  large: {
    className: 'min-h-[54px] rounded-button px-5',
    text: 'body',
    iconSize: 22,
  },
  // Floats on a picture or a list.
  pill: {
    className: 'min-h-12 rounded-full pl-3.5 pr-5',
    text: 'body',
    iconSize: 24,
  },
  small: {
    className: 'min-h-11 rounded-button px-4',
    text: 'small',
    iconSize: 18,
  },
  compact: {
    className: 'min-h-11 rounded-button px-2',
    text: 'small',
    iconSize: 20,
  },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  className?: string;
  'aria-label'?: string;
  accessibilityHint?: string;
}

export const Button = ({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  disabled = false,
  loading = false,
  className = '',
  ...props
}: ButtonProps) => {
  const appearance = disabled
    ? getDisabledAppearance(variant)
    : VARIANTS[variant];
  const { iconSize, text, className: sizeClassName } = SIZES[size];
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      className={`flex-row items-center justify-center gap-2 py-2 ${sizeClassName} ${appearance.className} ${className}`}
      {...props}
    >
      {loading && <Spinner color={appearance.color} />}
      {icon && !loading && (
        <Icon name={icon} size={iconSize} color={appearance.color} />
      )}
      <Text
        variant={text}
        limitScale={size === 'pill'}
        weight="semibold"
        color={appearance.color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSize} color={appearance.color} />
      )}
    </Touchable>
  );
};
