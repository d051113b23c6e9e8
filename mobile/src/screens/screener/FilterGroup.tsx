import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Collapsible } from '../../components/Collapsible';
import type { ScreenerForm } from '../../domain/screenerForm';
import { useScreenerForm } from './ScreenerFormProvider';

interface FilterGroupProps {
  title: string;
  fieldNames: (keyof ScreenerForm)[];
  children: ReactNode;
}

/** A collapsed group that counts its active filters, and expands when one of them has an error. */
export function FilterGroup({ title, fieldNames, children }: FilterGroupProps): ReactNode {
  const { t } = useTranslation();
  const { form, visibleErrors } = useScreenerForm();
  const [isExpanded, setIsExpanded] = useState(false);
  const activeCount = fieldNames.filter((name) => form[name]).length;

  if (!isExpanded && fieldNames.some((name) => visibleErrors[name])) {
    setIsExpanded(true);
  }

  return (
    <Collapsible
      title={title}
      summary={activeCount > 0 ? t('screener.activeCount', { activeCount }) : t('screener.any')}
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
    >
      {children}
    </Collapsible>
  );
}
