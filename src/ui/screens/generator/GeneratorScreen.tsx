import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PasswordText } from '../../components/PasswordText';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ClipboardCountdown, ClipboardLimitNote } from '../../features/ClipboardCountdown';
import { TabHeader } from '../../features/Headers';
import { Screen } from '../../features/Screen';
import { StrengthMeter } from '../../features/StrengthMeter';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnClipboard, useStores } from '../../hooks/useStores';
import { LARGE_BUTTON_HEIGHT } from '../../theme/tokens';
import { GeneratorForm } from './GeneratorForm';

export function GeneratorScreen(): ReactElement {
  const navigation = useNavigation();
  const { generatorStore } = useStores();
  const { password, copyPassword, regeneratePassword } = useStore(generatorStore);
  const isOnClipboard = useIsOnClipboard(password);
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
          <PasswordText password={password} />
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
          {isOnClipboard && (
            <>
              <Row isSpread isWrapping>
                <Text variant="footnote" color="textMuted">
                  Saved in your history
                </Text>
                <ClipboardCountdown password={password} />
              </Row>
              <ClipboardLimitNote />
            </>
          )}
        </Card>
      </GeneratorForm>
    </Screen>
  );
}
