import { Fragment, useState } from 'react';

import { StoredImage } from '@/components/images/StoredImage';
import type { Copy, CopyCell } from '@/core/output/print/copy';
import { sectionsToRead } from '@/core/output/print/copy/sections';
import { PICTURE_NAMES } from '@/core/output/print/page-markup';
import {
  Button,
  Column,
  GroupRow,
  Icon,
  ListGroup,
  RADIUS,
  Row,
  Section,
  SPACE,
  Text,
  themedStyles,
  Touchable,
} from '@/design';

const SECTIONS_AT_A_TIME = 30;
/** A longer text is easier to read before it is broken into words. */
const WORDS_OPEN_AT_FIRST = 30;
const PICTURE_HEIGHT = 72;

type OnTap = (key: string, at: number, withheld: boolean) => void;

/** Every word that will be printed. */
export function CopyPreview({ copy, onTap }: { copy: Copy; onTap: OnTap }) {
  const [shown, setShown] = useState(SECTIONS_AT_A_TIME);
  const sections = sectionsToRead(copy);
  return (
    <>
      {sections.slice(0, shown).map(({ key, title, cells, sameAs }) => (
        <Section key={key} title={title}>
          {cells.length > 0 && (
            <ListGroup>
              {cells.map((cell) => (
                <CellRow key={cell.key} cell={cell} onTap={onTap} />
              ))}
            </ListGroup>
          )}
          {!!sameAs && (
            <Text variant="supporting" ink="secondary">{`The rest is as on line ${sameAs}.`}</Text>
          )}
        </Section>
      ))}
      {sections.length > shown && (
        <Button label="Read on" variant="tinted" onPress={() => setShown(shown + SECTIONS_AT_A_TIME)} />
      )}
    </>
  );
}

function CellRow({ cell: { heading, passages, picture }, onTap }: { cell: CopyCell; onTap: OnTap }) {
  const styles = useStyles();
  const [open, setOpen] = useState(() => {
    const words = passages.flatMap((passage) => passage.words);
    return !!picture || (words.length <= WORDS_OPEN_AT_FIRST && words.some(({ withheld }) => withheld));
  });
  const label = (
    <Text variant="supporting" ink="secondary">
      {heading}
    </Text>
  );

  if (!open) {
    return (
      <GroupRow accessibilityHint="Lets you withhold or restore each word" onPress={() => setOpen(true)}>
        <Column fill gap="none">
          {label}
          {passages.map(({ opening, words }, line) => (
            <Text key={line}>
              {opening}
              {words.map(({ text, after, withheld }, at) => (
                <Fragment key={at}>
                  {withheld ? (
                    <Text ink="warning" style={[styles.struck, styles.withheld]}>
                      {text}
                    </Text>
                  ) : (
                    text
                  )}
                  {after}
                </Fragment>
              ))}
            </Text>
          ))}
        </Column>
        <Icon name="chevron-down" size={16} />
      </GroupRow>
    );
  }
  return (
    <GroupRow>
      <Column fill gap="none">
        {label}
        {picture && (
          <Row style={styles.picture}>
            <Column fill style={picture.withheld && styles.faded}>
              <StoredImage
                image={picture.image}
                label={PICTURE_NAMES[picture.kind]}
                height={PICTURE_HEIGHT}
              />
            </Column>
            <Button
              label={picture.withheld ? 'Restore' : 'Withhold'}
              aria-label={`${picture.withheld ? 'Restore' : 'Withhold'} the ${PICTURE_NAMES[picture.kind].toLowerCase()}`}
              variant="text"
              onPress={() => onTap(picture.image.key, 0, !picture.withheld)}
            />
          </Row>
        )}
        {passages.map(({ key, words }, line) => (
          <Row key={line} wrap gap="none">
            {words.map(({ text, withheld }, at) => (
              <Touchable
                key={at}
                role="checkbox"
                aria-label={`Withhold ${text}`}
                aria-checked={withheld}
                style={styles.target}
                onPress={() => onTap(key, at, !withheld)}
              >
                <Text
                  centered
                  ink={withheld ? 'warning' : 'primary'}
                  style={[styles.word, withheld && [styles.struck, styles.withheld]]}
                >
                  {text}
                </Text>
              </Touchable>
            ))}
          </Row>
        ))}
      </Column>
    </GroupRow>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { maxWidth: '100%', paddingRight: SPACE.xs, justifyContent: 'center' },
  word: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.badge,
    backgroundColor: theme.input,
  },
  withheld: { backgroundColor: theme.tones.warning.tint },
  struck: { textDecorationLine: 'line-through' },
  picture: { paddingVertical: SPACE.xs },
  faded: { opacity: 0.2 },
}));
