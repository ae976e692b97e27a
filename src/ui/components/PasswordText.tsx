import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCharacterColor, spellPassword, splitIntoChunks } from './passwordDisplay';
import { Text } from './Text';

/** An imported cell can be megabytes long. Copying always takes the whole value. */
const MAX_DISPLAYED_LENGTH = 256;

/** A space at the end of a line would be invisible. */
const VISIBLE_SPACE = '␣';

/** Always eight dots, so that the mask does not give away the length. */
const MASK = '••••••••';

interface Props {
  password: string;
  variant?: 'password' | 'code' | 'smallCode';
  isMasked?: boolean;
}

export function PasswordText({ password, variant = 'password', isMasked }: Props): ReactElement {
  if (isMasked) {
    return (
      <View accessible role="group" aria-label="Hidden password">
        <Text variant={variant}>{MASK}</Text>
      </View>
    );
  }
  const displayed =
    password.length > MAX_DISPLAYED_LENGTH ? `${password.slice(0, MAX_DISPLAYED_LENGTH)}…` : password;
  return (
    <View
      accessible
      role="group"
      aria-label={spellPassword(displayed)}
      testID="password"
      style={styles.characters}
    >
      {splitIntoChunks(displayed).map((chunk, chunkIndex) => (
        <View key={chunkIndex} style={styles.characters}>
          {/* Sibling texts are shaped separately, so no two characters form a ligature. */}
          {Array.from(chunk, (character, index) => (
            <Text key={index} variant={variant} color={getCharacterColor(character)}>
              {character === ' ' ? VISIBLE_SPACE : character}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  characters: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
});
