import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusMessage } from '../../components/StatusMessage';
import { StackHeader } from '../../features/Headers';
import { Screen, ScrollContent } from '../../features/Screen';

/** Replaces a screen whose credential no longer exists. It is blank during the transition that closes it. */
export function MissingCredentialScreen(): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Screen header={<StackHeader />}>
      {isFocused && (
        <ScrollContent isCentered>
          <StatusMessage
            icon="info"
            tone="neutral"
            title="This login has moved"
            message="It was combined with another login, or deleted. Go back and search the queue for it."
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
