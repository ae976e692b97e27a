import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { StepMarker, type StepState } from '../../components/NumberedSteps';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';

interface Props {
  number: number;
  state: StepState;
  title: string;
  trailing?: ReactNode;
}

export function StepCard({
  number,
  state,
  title,
  trailing,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Card>
      <Row isSpread isWrapping>
        <Row gap="md" style={styles.heading}>
          <StepMarker number={number} state={state} />
          <Text role="heading" variant="headline" numberOfLines={3}>
            {title}
          </Text>
        </Row>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });
