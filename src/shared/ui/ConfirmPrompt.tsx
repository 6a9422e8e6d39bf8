import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  /** The caller hides the prompt: `onClose` means only that the answer was no. */
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
}

export function ConfirmPrompt({
  confirmLabel,
  onConfirm,
  danger,
  busy,
  ...sheet
}: Props) {
  return (
    <Sheet
      {...sheet}
      footer={
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'filled'}
          busy={busy}
          // A second tap can land while the sheet slides away.
          onPress={sheet.visible ? onConfirm : undefined}
        />
      }
    />
  );
}
