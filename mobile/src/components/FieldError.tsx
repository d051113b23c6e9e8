import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  return (
    message !== undefined && (
      <AppText role="alert" variant="caption" color="danger">
        {message}
      </AppText>
    )
  );
}
