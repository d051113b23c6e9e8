import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../theme/tokens';
import { MenuRow } from './MenuRow';

interface CollapsibleProps {
  title: string;
  summary?: string;
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A row of a `RowGroup` that expands in place. */
export function Collapsible({
  title,
  summary,
  isExpanded,
  onToggle,
  children,
}: CollapsibleProps): ReactNode {
  return (
    <View>
      <MenuRow
        label={title}
        value={summary}
        isExpanded={isExpanded}
        trailingIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={onToggle}
      />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)}>
          <View className="gap-4 pb-4">{children}</View>
        </Animated.View>
      )}
    </View>
  );
}
