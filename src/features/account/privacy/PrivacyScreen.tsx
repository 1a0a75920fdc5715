import { DELETION_DAYS } from '@/core/formats/wire/accounts';
import { ListGroup, ListRow, Screen, Section, Text } from '@/design';
import { goBack } from '@/navigation/go-back';

// docs/security.md has the detail behind each of these. Change the two together.
const SECTIONS: Record<string, Record<string, string>> = {
  'What we can’t read': {
    'Your journal':
      'Names, IDs, addresses, documents, locations, fees, signatures, thumbprints and photos are encrypted on your phone, as are your drafts, settings, clients and payments.',
    'Your password and recovery key': 'Neither is sent to us, so we can’t open your journal for anyone.',
  },
  'What we can see': {
    'Your account':
      'Your email address, your subscription, the model of each signed-in device and when it was last used.',
    'The outline of your journal':
      'Each entry’s number, date and size, how many people, documents and images it has, and whether it was corrected. How many drafts, payments and other records you have, which entry they go with, and when they change.',
    Patterns:
      'Web search uses scrambled beginnings of words, from notes and addresses too. They show which entries share a word, a date, an act, a commission or a status such as void, and a common one could be guessed. We also see which entries are found or opened in a browser, or on a phone that is still restoring, and any entry number searched for there.',
    'Your network address': 'We use it to limit wrong passwords and other abuse. Sealbook doesn’t log it.',
  },
  'Who else is involved': {
    'No advertising or tracking': 'Sealbook has neither, and sells nothing about you or your signers.',
    'Hosting and email':
      'The companies that run our servers and deliver our mail handle what we can see, but can’t read your journal either.',
    'Apple or Google':
      'Your phone’s location, barcode scanner, text recognizer and app store are theirs, and follow their privacy policies.',
  },
  'Your choices': {
    'Take it with you':
      'You can always print or export your journal. Those copies aren’t encrypted, so keep them as you would a paper journal.',
    'Delete your account': `In the app, open Settings and choose Delete account. After ${DELETION_DAYS} days we erase everything but a random account number and the date. Server backups hold it until they are discarded.`,
  },
};

export function PrivacyScreen() {
  return (
    <Screen narrow title="Privacy" onBack={goBack}>
      <Text ink="secondary">
        Your journal is yours. Sealbook keeps an encrypted copy so that it outlasts your phone, for as long as
        you have an account.
      </Text>
      {Object.entries(SECTIONS).map(([title, rows]) => (
        <Section key={title} title={title}>
          <ListGroup>
            {Object.entries(rows).map(([label, detail]) => (
              <ListRow key={label} label={label} detail={detail} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
