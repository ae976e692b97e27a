import type { ReactElement } from 'react';
import { StatusMessage } from '../../components/StatusMessage';
import { ScreenFrame, ScrollContent } from '../../features/Screen';

/** Also the cover that the app switcher shows. */
export function LoadingScreen(): ReactElement {
  return (
    <ScreenFrame>
      <ScrollContent isCentered>
        <StatusMessage
          icon="healthy"
          title="Password Refresh Coach"
          message="Your passwords stay on this phone."
          isLarge
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
