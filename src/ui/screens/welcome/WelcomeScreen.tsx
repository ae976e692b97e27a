import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Screen, ScrollContent } from '../../features/Screen';
import { SPACING } from '../../theme/tokens';
import { ExportSteps } from './ExportSteps';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <Button label="Import CSV" icon="import" isLarge onPress={() => navigation.navigate('Import')} />
      }
    >
      <ScrollContent>
        <WelcomeIllustration />
        <Column gap="sm" style={styles.inset}>
          <Text role="heading" variant="largeTitle">
            Fix your riskiest passwords first
          </Text>
          <Text color="textMuted">
            Export the passwords your browser saved, and we’ll guide you through them one by one.
          </Text>
          <Row>
            <Icon name="lock" color="accent" size={16} />
            <Text variant="footnote" color="accent">
              Works offline. Your passwords stay on this phone.
            </Text>
          </Row>
        </Column>
        <ExportSteps />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACING.xs } });
