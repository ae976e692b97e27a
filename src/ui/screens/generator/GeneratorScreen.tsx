import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { CLIPBOARD_TIMEOUT_MS } from '../../../domain/clipboard';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { ClipboardCountdown, ClipboardLimitNote } from '../../features/ClipboardCountdown';
import { TabHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { StrengthMeter } from '../../features/StrengthMeter';
import { useCopyStatus } from '../../hooks/useCopyStatus';
import { useStores, useVaultState } from '../../hooks/useStores';
import { LARGE_BUTTON_HEIGHT } from '../../theme/tokens';
import { GeneratedPassword } from './GeneratedPassword';
import { GeneratorForm } from './GeneratorForm';

/** Has the same height before and after a copy, so that the controls below do not move. */
function CopyDetails({
  password,
  isOnClipboard,
}: {
  password: string;
  isOnClipboard: boolean;
}): ReactElement {
  const isInHistory = useVaultState(({ vault }) =>
    vault.generatorHistory.some((entry) => entry.password === password),
  );
  const isNarrow = useIsNarrowLayout();
  return (
    <Column gap="sm">
      <Row isSpread style={isNarrow && styles.stacked}>
        <Text variant="footnote" color="textMuted">
          {isInHistory ? 'Saved in your history' : 'Saved when you copy'}
        </Text>
        {isOnClipboard ? (
          <ClipboardCountdown password={password} />
        ) : (
          <Badge
            tone="neutral"
            icon="clipboardClear"
            label={`A copy lasts ${CLIPBOARD_TIMEOUT_MS / 1000} s`}
          />
        )}
      </Row>
      <ClipboardLimitNote />
    </Column>
  );
}

export function GeneratorScreen(): ReactElement {
  const navigation = useNavigation();
  const { generatorStore } = useStores();
  const { password, copyPassword, regeneratePassword } = useStore(generatorStore);
  const isOnClipboard = useCopyStatus(password) === 'onClipboard';
  useAnnouncement(isOnClipboard ? 'Password copied' : null);
  return (
    <Screen
      header={
        <TabHeader
          title="Generator"
          action={{
            icon: 'history',
            label: 'Copied passwords',
            onPress: () => navigation.navigate('GeneratorHistory'),
          }}
        />
      }
    >
      <GeneratorForm>
        <Card>
          <GeneratedPassword password={password} />
          <StrengthMeter password={password} />
          <Row>
            <Column isFlexible>
              <Button
                label={isOnClipboard ? 'Copied' : 'Copy'}
                icon={isOnClipboard ? 'check' : 'copy'}
                isLarge
                onPress={() => void copyPassword()}
              />
            </Column>
            <IconButton
              icon="refresh"
              label="Regenerate"
              background="accentTint"
              size={LARGE_BUTTON_HEIGHT}
              isRepeatable
              onPress={regeneratePassword}
            />
          </Row>
          <CopyDetails password={password} isOnClipboard={isOnClipboard} />
        </Card>
      </GeneratorForm>
    </Screen>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column', alignItems: 'flex-start' } });
