import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

/** An error message, which a screen reader speaks as it appears. */
export function Problem({ children }: { children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <AppText role="alert" variant="control" color="error">
      {children}
    </AppText>
  );
}
