import type { IconName } from '@/helpers/icons';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  surface: 'bg-surface',
  overlay: 'bg-background/60',
  plain: 'bg-transparent',
};

const SIZES = {
  regular: { className: 'size-11', iconSize: 22 },
  large: { className: 'size-14', iconSize: 24 },
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Use `overlay` on a photo or video. */
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZES;
  disabled?: boolean;
  className?: string;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = 'regular',
  disabled = false,
  className = '',
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    className={`items-center justify-center rounded-full ${SIZES[size].className} ${VARIANT_CLASSES[variant]} ${className}`}
  >
    <Icon
      name={icon}
      size={SIZES[size].iconSize}
      color={disabled ? 'inactive' : 'foreground'}
    />
  </Touchable>
);
