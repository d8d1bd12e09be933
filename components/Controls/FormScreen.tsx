import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {useFormState, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';
import ErrorNotice from './ErrorNotice';
import KeyboardSafeView from './KeyboardSafeView';
import Screen from './Screen';
import {useAsyncAction} from './useAsyncAction';

interface FormScreenProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
  submitLabel?: string;
  /** The reason must be visible in `children` or `footer`. */
  isSubmitDisabled?: boolean;
  /** Offers Cancel while `onSubmit` is pending. */
  isCancellable?: boolean;
  /** Shown above the submit button. */
  footer?: ReactNode;
  /** Adds a Delete button that asks first. */
  deletion?: {title: string; message: string; onConfirm(): Promise<void>};
  onSubmit(values: Output, signal: AbortSignal): Promise<unknown>;
  /** Replaces going back after `onSubmit` has succeeded. */
  onSubmitted?(): void;
}

/** Keeps the submit button above the keyboard, shows a failed save and asks before losing input. */
const FormScreen = <Values extends FieldValues, Output>({
  form,
  children,
  submitLabel,
  isSubmitDisabled,
  isCancellable,
  footer,
  deletion,
  onSubmit,
  onSubmitted,
}: FormScreenProps<Values, Output>) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isDirty} = useFormState({control: form.control});
  const {runAction, cancelAction, isPending, errorCode} = useAsyncAction();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const isFinishedRef = useRef(false);

  usePreventRemove(isDirty, ({data}) =>
    isFinishedRef.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  const finishForm = (leaveScreen: () => void = navigation.goBack) => {
    isFinishedRef.current = true;
    if (navigation.isFocused()) {
      leaveScreen();
    }
  };

  const submitForm = form.handleSubmit(values =>
    runAction(async signal => {
      // The screen still takes taps while it slides away.
      if (!isFinishedRef.current) {
        await onSubmit(values, signal);
        finishForm(onSubmitted);
      }
    }),
  );

  return (
    <KeyboardSafeView>
      <Screen
        footer={
          <>
            <ErrorNotice errorCode={errorCode} />
            {footer}
            {isCancellable && isPending && (
              <Button label={t('common.cancel')} variant="secondary" onPress={cancelAction} />
            )}
            <Button
              label={submitLabel ?? t('common.save')}
              isBusy={isPending}
              disabled={isSubmitDisabled}
              onPress={() => submitForm()}
            />
          </>
        }>
        {children}
        {deletion && (
          <Button label={t('common.delete')} variant="danger" onPress={() => setIsDeleting(true)} />
        )}
      </Screen>
      {deletion && isDeleting && (
        <ConfirmDialog
          {...deletion}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletion.onConfirm().then(() => finishForm())}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {blockedAction && (
        <ConfirmDialog
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </KeyboardSafeView>
  );
};

export default FormScreen;
