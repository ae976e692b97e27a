import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/IconButton';
import type { IconName } from '../components/icons';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';

interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  action?: Action;
}

/** A header stays on screen, so its title must leave room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;

function HeaderAction({ action }: Pick<Props, 'action'>): ReactElement {
  return action ? <IconButton {...action} background="card" /> : <View style={styles.placeholder} />;
}

export function TabHeader({
  title,
  action,
  secondaryAction,
}: Props & { secondaryAction?: Action }): ReactElement {
  return (
    <Row isSpread style={styles.header}>
      <Text
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </Text>
      <Row>
        {secondaryAction && <HeaderAction action={secondaryAction} />}
        <HeaderAction action={action} />
      </Row>
    </Row>
  );
}

export function StackHeader({ title, action }: Partial<Props>): ReactElement {
  const navigation = useNavigation();
  return (
    <Row isSpread style={styles.header}>
      <IconButton icon="back" label="Back" background="card" onPress={() => navigation.goBack()} />
      {title !== undefined && (
        <Text role="heading" variant="headline" isCentered maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </Text>
      )}
      <HeaderAction action={action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  tabTitle: { marginLeft: SPACING.xs },
  placeholder: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
