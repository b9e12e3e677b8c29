import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
}

export const ConfirmSheet = ({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  destructive = false,
  loading,
  children,
  ...props
}: ConfirmSheetProps) => (
  <Sheet iconColor={destructive ? 'danger' : 'warning'} {...props}>
    {children}
    <Button
      label={confirmLabel}
      variant={destructive ? 'danger' : 'primary'}
      loading={loading}
      onPress={onConfirm}
    />
    <Button label={cancelLabel} variant="plain" onPress={props.onClose} />
  </Sheet>
);
