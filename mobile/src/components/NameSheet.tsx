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
  /** Receives a trimmed name of 1 to `maxLength` characters. */
  onSubmit: (name: string) => void;
}

export function NameSheet({
  title,
  initialName = '',
  maxLength,
  onSubmit,
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();

  function submitName(): void {
    const name = text.trim();
    if (name === '') {
      setError(t('common.nameRequired'));
    } else if (name.length > maxLength) {
      setError(t('common.nameTooLong', { maxLength }));
    } else {
      onSubmit(name);
    }
  }

  return (
    <Sheet title={title} footer={<Button label={t('common.save')} onPress={submitName} />}>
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
