import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

export function SectionLabel(props: AppTextProps): ReactNode {
  return <AppText role="heading" variant="label" color="textTertiary" {...props} />;
}
