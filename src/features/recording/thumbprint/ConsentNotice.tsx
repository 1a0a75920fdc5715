import { formatCount } from '@/core/model/display';
import { rulesOf } from '@/core/rules/states';
import { ListGroup, ListRow, Text } from '@/design';
import { useStateCode } from '@/providers/journal';

/** Biometric privacy laws ask that the purpose and the term be told before a print is taken. */
export function ConsentNotice() {
  const { name, keepYears } = rulesOf(useStateCode()) ?? {};
  const least = keepYears ? `: in ${name}, at least ${formatCount(keepYears, 'year')}` : '';
  return (
    <>
      <Text level={2} variant="title">
        May the notary take your thumbprint?
      </Text>
      <ListGroup>
        <ListRow icon="finger-print" label="It is proof that it was you who signed." />
        <ListRow icon="lock-closed-outline" label="It is stored encrypted in the notary’s journal." />
        <ListRow icon="time-outline" label={`It is kept as long as the journal is${least}.`} />
      </ListGroup>
    </>
  );
}
