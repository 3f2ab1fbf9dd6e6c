import { useState, type ReactNode } from 'react';

import { getErrorMessage, isApiError, type ErrorTexts } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';

import { Button, type ButtonProps } from './Button';
import { EqualColumns } from './EqualColumns';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface SubmitSheetProps {
  title: string;
  children: ReactNode;
  /** Defaults to "Save". When the button is disabled, the label says why. */
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  isDisabled?: boolean;
  /** Closes the sheet on success. An ApiError that it throws is shown in the sheet. */
  onSubmit: () => Promise<unknown>;
  secondaryAction?: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>;
  errorTexts?: ErrorTexts;
  onDismiss: () => void;
}

/** A sheet that sends a request, and keeps its input when the request fails. */
export function SubmitSheet(props: SubmitSheetProps) {
  const { title, children, submitLabel, isDisabled, onSubmit, secondaryAction, errorTexts, onDismiss } = props;
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(action: () => unknown): Promise<void> {
    setErrorMessage(undefined);
    try {
      await action();
    } catch (error) {
      if (!isApiError(error)) throw error;
      setErrorMessage(getErrorMessage(error, errorTexts));
    }
  }

  const footer = (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <EqualColumns>
        {secondaryAction && <Button {...secondaryAction} onPress={() => runAction(secondaryAction.onPress)} />}
        <Button
          label={submitLabel ?? getText('ui.actions.save')}
          variant={props.submitVariant}
          isDisabled={isDisabled}
          onPress={() => runAction(onSubmit)}
        />
      </EqualColumns>
    </>
  );

  return (
    <Sheet title={title} footer={footer} onDismiss={onDismiss}>
      {children}
    </Sheet>
  );
}
