import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import type { ScreenerFilter } from '../../domain/screenerFilter';
import { useScreenerForm } from './ScreenerFormProvider';

type FilterHandler = (filter: ScreenerFilter) => void;

interface ScreenerActionsProps {
  onSave: FilterHandler;
  onRun: FilterHandler;
}

/** Calls its handlers only with a valid filter that is not empty. */
export function ScreenerActions({ onSave, onRun }: ScreenerActionsProps): ReactNode {
  const { t } = useTranslation();
  const { validation, isRefused, setIsRefused } = useScreenerForm();

  function submitForm(handleFilter: FilterHandler): void {
    Keyboard.dismiss();
    setIsRefused(validation.status !== 'valid');
    if (validation.status === 'valid') {
      handleFilter(validation.filter);
    }
  }

  return (
    <>
      {isRefused && validation.status !== 'valid' && (
        <FieldError message={t(`screener.formErrors.${validation.status}`)} />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t('screener.presets.save')}
          onPress={() => submitForm(onSave)}
        />
        <Button label={t('screener.run')} className="flex-1" onPress={() => submitForm(onRun)} />
      </View>
    </>
  );
}
