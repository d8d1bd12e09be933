import {useTranslation} from 'react-i18next';
import Button, {type ButtonVariant} from './Button';
import ErrorNotice from './ErrorNotice';
import Sheet from './Sheet';
import {useAsyncAction} from './useAsyncAction';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  /** The dialog waits for a returned promise, and stays open to show its rejection. */
  onConfirm(): Promise<unknown> | void;
  /** Runs after Cancel, and after `onConfirm` has succeeded. */
  onClose(): void;
}

const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  ...sheetProps
}: ConfirmDialogProps) => {
  const {t} = useTranslation();
  const {runAction, isPending, errorCode} = useAsyncAction();
  const handleConfirm = () =>
    runAction(async () => {
      await onConfirm();
      sheetProps.onClose();
    });
  return (
    <Sheet position="center" {...sheetProps}>
      <ErrorNotice errorCode={errorCode} />
      <Button label={confirmLabel} variant={variant} isBusy={isPending} onPress={handleConfirm} />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
};

export default ConfirmDialog;
