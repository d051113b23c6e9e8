import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { Field } from '../../components/Field';
import { FieldError } from '../../components/FieldError';
import type { SingleSelectProps } from '../../components/Option';
import { Sheet } from '../../components/Sheet';
import { ToggleRow } from '../../components/ToggleRow';
import type { RootScreenProps } from '../../navigation/routes';
import { settingsStore } from '../../stores/settingsStore';

const DEFAULT_START = '22:00';
const DEFAULT_END = '07:00';

const TIME_OPTIONS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'))
  .flatMap((hour) => [`${hour}:00`, `${hour}:30`])
  .map((time) => ({ value: time, label: time }));

function TimeField(props: Omit<SingleSelectProps<string>, 'options'>): ReactNode {
  return (
    <Field label={props.label}>
      <View className="-mx-4">
        <ChipRow options={TIME_OPTIONS} {...props} />
      </View>
    </Field>
  );
}

export function QuietHoursSheet({ navigation }: RootScreenProps<'QuietHours'>): ReactNode {
  const { t } = useTranslation();
  const settings = useStore(settingsStore);
  const [isOn, setIsOn] = useState(settings.quietStart !== null);
  const [quietStart, setQuietStart] = useState(settings.quietStart ?? DEFAULT_START);
  const [quietEnd, setQuietEnd] = useState(settings.quietEnd ?? DEFAULT_END);
  const isEmptyRange = isOn && quietStart === quietEnd;

  function saveQuietHours(): void {
    settingsStore.update(isOn ? { quietStart, quietEnd } : { quietStart: null, quietEnd: null });
    navigation.goBack();
  }

  return (
    <Sheet
      title={t('alerts.quietHours.title')}
      footer={
        <Button label={t('common.save')} isDisabled={isEmptyRange} onPress={saveQuietHours} />
      }
    >
      <ToggleRow
        label={t('alerts.quietHours.toggle')}
        description={t('alerts.quietHours.hint')}
        isOn={isOn}
        onChange={setIsOn}
      />
      {isOn && (
        <>
          <TimeField
            label={t('alerts.quietHours.start')}
            selectedValue={quietStart}
            onSelect={setQuietStart}
          />
          <TimeField
            label={t('alerts.quietHours.end')}
            selectedValue={quietEnd}
            onSelect={setQuietEnd}
          />
        </>
      )}
      {isEmptyRange && <FieldError message={t('alerts.quietHours.emptyRange')} />}
    </Sheet>
  );
}
