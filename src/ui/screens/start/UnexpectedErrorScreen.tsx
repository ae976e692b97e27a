import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { StartScreen } from './StartScreen';

/** Does not show the error, whose text could contain a password. */
export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <StartScreen
      icon="alert"
      tone="warning"
      title="Something went wrong"
      message="Everything you saved or copied is still on this phone. Try again to carry on."
      footer={<Button label="Try again" icon="refresh" isLarge onPress={resetErrorBoundary} />}
    />
  );
}
