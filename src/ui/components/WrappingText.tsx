import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { TYPOGRAPHY } from '../theme/tokens';
import { addLineBreaks } from './addLineBreaks';
import { Text } from './Text';

/** The margins, padding, icon and trailing control of a row with a badge. */
const RESERVED_WIDTH = 200;

/** The mean width of a character, divided by the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { children: string };

/** Text that may contain a host or an email address, which then wraps between its parts. */
export function WrappingText({ children, variant = 'body', ...textProps }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = TYPOGRAPHY[variant].fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  return (
    <Text {...textProps} variant={variant}>
      {addLineBreaks(children, (width - RESERVED_WIDTH) / characterWidth)}
    </Text>
  );
}
