import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { NewsItem } from '../../domain/news';
import { useLanguage } from '../../stores/settingsStore';
import { formatNewsAge } from './formatNewsAge';
import { TickerChip } from './TickerChip';

const MAX_CHIP_COUNT = 3;
const ICON_BY_SOURCE = { news: Newspaper, reddit: MessageCircle };

interface NewsRowProps {
  item: NewsItem;
  now: Date;
  /** The stock that the whole list is about, which gets no chip. */
  listSymbol?: string;
  className: string;
}

export function NewsRow({ item, now, listSymbol, className }: NewsRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { title, url } = item;
  const age = formatNewsAge(new Date(item.publishedAt), now, t, language);
  const details = [...(item.isSample ? [t('common.sample')] : []), age, item.publisher];
  const chipSymbols = item.symbols
    .filter((symbol) => symbol !== listSymbol)
    .slice(0, MAX_CHIP_COUNT);

  return (
    <View className={`flex-row gap-3 ${className}`}>
      <Pressable
        role="link"
        aria-label={[title, ...details].join(', ')}
        onPress={() => navigation.navigate('Browser', { url, title })}
        className="flex-1 gap-1 py-3 active:opacity-60"
      >
        <AppText variant="strong" numberOfLines={4}>
          {title}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={ICON_BY_SOURCE[item.source]} size={13} color="textTertiary" />
          <AppText variant="caption" color="textTertiary" numberOfLines={1} className="shrink">
            {details.join(' · ')}
          </AppText>
        </View>
      </Pressable>
      {chipSymbols.length > 0 && (
        <View className="py-2">
          {chipSymbols.map((symbol) => (
            <TickerChip key={symbol} symbol={symbol} />
          ))}
        </View>
      )}
    </View>
  );
}
