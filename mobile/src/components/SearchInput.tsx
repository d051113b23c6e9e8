import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const MAX_QUERY_LENGTH = 50;

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** Spans the screen and has its own gutter. */
export function SearchInput(props: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      placeholder={props.label}
      autoCapitalize="none"
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      className="mx-4 mb-2"
      leading={
        <View className="pl-3">
          <Icon icon={Search} size={18} color="textTertiary" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearText')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
