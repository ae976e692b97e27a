import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Credential } from '../../domain/credential/credential';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { SPACING } from '../theme/tokens';
import { Monogram } from './Monogram';

export function CredentialHeading({
  credential,
  subtitle,
}: {
  credential: Credential;
  subtitle: string;
}): ReactElement {
  return (
    <Row gap="md" style={styles.heading}>
      <Monogram credential={credential} size={56} />
      <Column isFlexible>
        <Text role="heading" variant="title" numberOfLines={3}>
          {credential.name}
        </Text>
        <Text color="textMuted" numberOfLines={3}>
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.xs } });
