import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { Screen, ScrollContent } from '../../features/Screen';
import { SPACING } from '../../theme/tokens';
import { ExportSteps } from './ExportSteps';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Screen
      footer={
        <Button label="Import CSV" icon="import" isLarge onPress={() => navigation.navigate('Import')} />
      }
    >
      <ScrollContent>
        {/* On a small screen, what is sent must still be in view above the button. */}
        {!isNarrowLayout && <WelcomeIllustration />}
        <Column gap="sm" style={styles.inset}>
          <Text role="heading" variant="largeTitle">
            Fix your riskiest passwords first
          </Text>
          <Text color="textMuted">
            Export the passwords your browser saved, and we’ll guide you through them one by one.
          </Text>
        </Column>
        <Callout
          tone="accent"
          icon="lock"
          title="Your passwords stay on this phone"
          message="The breach check sends only the first 5 characters of each one’s scrambled form, to Have I Been Pwned. The rest works offline."
        />
        <ExportSteps />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACING.xs } });
