import { useMemo, type ReactElement } from 'react';
import { containsLoginRows } from '../../../domain/import/noteLogins';
import { Link } from '../../components/Link';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { CopyButton, FieldRow } from '../../features/FieldRow';
import { useRevealState } from '../../hooks/useRevealState';

const EXCERPT_LINE_COUNT = 15;
const EXCERPT_LENGTH = 800;
/** An imported cell can be megabytes long, which a text view cannot lay out. Copying takes the whole note. */
const MAX_DISPLAYED_LENGTH = 50_000;

function getExcerpt(note: string): string {
  return note.slice(0, EXCERPT_LENGTH).split('\n', EXCERPT_LINE_COUNT).join('\n');
}

/** Shows a note whole. A long one starts as an excerpt, and one that may hold passwords starts hidden. */
export function NoteRow({ note }: { note: string }): ReactElement {
  const { isRevealed, toggleReveal } = useRevealState();
  const hasLoginRows = useMemo(() => containsLoginRows(note), [note]);
  const excerpt = hasLoginRows ? '' : getExcerpt(note);
  const shownText = isRevealed ? note.slice(0, MAX_DISPLAYED_LENGTH) : excerpt;
  const isCut = shownText.length < note.length;
  return (
    <FieldRow label="Note" isTopAligned actions={<CopyButton text={note} subject="Note" />}>
      {shownText === '' ? (
        <Text color="textMuted">Hidden, as it seems to hold other passwords.</Text>
      ) : (
        <Text>{isCut ? `${shownText}…` : shownText}</Text>
      )}
      {isRevealed && isCut && (
        <Text variant="footnote" color="textMuted">
          The rest is too long to show. Copy the note to read it all.
        </Text>
      )}
      {excerpt !== note && (
        <Row>
          <Link label={isRevealed ? 'Show less' : 'Show the whole note'} onPress={toggleReveal} />
        </Row>
      )}
    </FieldRow>
  );
}
