import { useState, type ReactElement, type ReactNode } from 'react';

import { Sheet, type SheetProps } from './Sheet';
import { SheetActions } from './SheetActions';
import { TextField, type TextFieldProps } from './TextField';

export interface PromptSheetProps
  extends
    Pick<SheetProps, 'title' | 'onClose' | 'testID'>,
    Pick<
      TextFieldProps,
      'label' | 'hint' | 'placeholder' | 'inputMode' | 'keyboardType' | 'autoCapitalize' | 'selectTextOnFocus'
    > {
  initialValue: string;
  confirmLabel: string;
  /** Returns the error to show beside the field, or null to close the sheet. */
  onSubmit: (text: string) => string | null;
  /** Further controls, below the field. */
  children?: ReactNode;
}

/** Asks for one line of text. The field's test id is `prompt-input`. */
export function PromptSheet({
  title,
  onClose,
  testID,
  initialValue,
  confirmLabel,
  onSubmit,
  children,
  ...fieldProps
}: PromptSheetProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);

  const handleChange = (newText: string): void => {
    setText(newText);
    setError(null);
  };
  const handleSubmit = (): void => {
    const submitError = onSubmit(text);
    setError(submitError);
    if (submitError === null) onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      testID={testID}
      hasTextField
      hasUnsavedInput={text !== initialValue}
      footer={<SheetActions confirmLabel={confirmLabel} onConfirm={handleSubmit} onCancel={onClose} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        testID="prompt-input"
        value={text}
        error={error}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        {...fieldProps}
      />
      {children}
    </Sheet>
  );
}
