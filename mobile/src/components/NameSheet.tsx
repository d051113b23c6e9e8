import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Field } from './Field';
import { Input } from './Input';
import { Sheet } from './Sheet';

interface NameSheetProps {
  title: string;
  initialName?: string;
  maxLength: number;
  /** Returns the reason for refusing an otherwise valid name. */
  findNameError?: (name: string) => string | undefined;
  /** Receives a trimmed name of 1 to `maxLength` characters. */
  onSubmit: (name: string) => void;
}

export function NameSheet({
  title,
  initialName = '',
  maxLength,
  findNameError,
  onSubmit,
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();

  function submitName(): void {
    const name = text.trim();
    const nameError = findNameError?.(name);
    if (name === '') {
      setError(t('common.nameRequired'));
    } else if (name.length > maxLength) {
      setError(t('common.nameTooLong', { maxLength }));
    } else if (nameError !== undefined) {
      setError(nameError);
    } else {
      onSubmit(name);
    }
  }

  return (
    <Sheet
      title={title}
      hasUnsavedInput={text.trim() !== initialName}
      footer={<Button label={t('common.save')} onPress={submitName} />}
    >
      <Field label={t('common.name')} error={error}>
        <Input
          autoFocus
          label={t('common.name')}
          value={text}
          hasError={error !== undefined}
          returnKeyType="done"
          onChangeText={(newText) => {
            setText(newText);
            setError(undefined);
          }}
          onSubmitEditing={submitName}
        />
      </Field>
    </Sheet>
  );
}
