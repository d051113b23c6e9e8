import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { Field } from '../../components/Field';
import { Input } from '../../components/Input';
import { useKeyboardHeight } from '../../components/useKeyboardHeight';

const MAX_TICKER_LENGTH = 20;

interface TickerFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The parent, which scrolls to this field because the keyboard covers it on a small phone. */
  scrollViewRef: RefObject<ScrollView | null>;
}

export function TickerField({ value, onChangeText, scrollViewRef }: TickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const fieldOffsetRef = useRef(0);

  useEffect(() => {
    if (isKeyboardVisible && navigation.isFocused()) {
      scrollViewRef.current?.scrollTo({ y: fieldOffsetRef.current });
    }
  }, [isKeyboardVisible, navigation, scrollViewRef]);

  return (
    <View
      onLayout={({ nativeEvent }) => {
        fieldOffsetRef.current = nativeEvent.layout.y;
      }}
    >
      <Field label={t('analysis.ticker.label')} hint={t('analysis.ticker.hint')}>
        <Input
          isMonospaced
          label={t('analysis.ticker.label')}
          placeholder={t('analysis.ticker.placeholder')}
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="done"
          maxLength={MAX_TICKER_LENGTH}
          value={value}
          onChangeText={onChangeText}
        />
      </Field>
    </View>
  );
}
