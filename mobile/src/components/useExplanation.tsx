import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../stores/settingsStore';
import { IconButton } from './IconButton';

interface Explanation {
  isVisible: boolean;
  /** Null for a new trader, who always sees explanations. */
  infoButton: ReactNode;
}

export function useExplanation(): Explanation {
  const { t } = useTranslation();
  const isNewTrader = useSettings((settings) => settings.experience === 'new');
  const [isRequested, setIsRequested] = useState(false);
  if (isNewTrader) {
    return { isVisible: true, infoButton: null };
  }

  return {
    isVisible: isRequested,
    infoButton: (
      <IconButton
        variant="plain"
        icon={Info}
        color={isRequested ? 'highlight' : 'textTertiary'}
        label={t(isRequested ? 'common.hideExplanation' : 'common.showExplanation')}
        onPress={() => setIsRequested(!isRequested)}
      />
    ),
  };
}
