import type { ReactElement, ReactNode } from 'react';
import { StatusMessage, type StatusMessageProps } from '../../components/StatusMessage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ScreenFrame, ScrollContent } from '../../features/Screen';

/** The layout of the screens that stand in for the navigator. */
export function StartScreen({
  footer,
  ...messageProps
}: StatusMessageProps & { footer: ReactNode }): ReactElement {
  useAnnouncement(`${messageProps.title}. ${messageProps.message}`);
  return (
    <ScreenFrame footer={footer}>
      <ScrollContent isCentered>
        <StatusMessage {...messageProps} isLarge />
      </ScrollContent>
    </ScreenFrame>
  );
}
