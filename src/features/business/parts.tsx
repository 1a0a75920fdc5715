import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { ParsedField, type TypedFieldProps } from '@/components/fields/ParsedField';
import { explain } from '@/core/errors';
import { formatMoney } from '@/core/model/display';
import { parseBusinessMoney } from '@/core/rules/typing/amounts';
import {
  ActionRow,
  Button,
  Column,
  FailedState,
  GroupRow,
  ListRow,
  Skeleton,
  SPACE,
  Text,
  ValueRow,
} from '@/design';
import { StillRestoring } from '@/features/journal/list/StillRestoring';

import { useRestoringIfPhone } from './useBusiness';

/** What a query found, or why there is nothing to show yet. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}) {
  const { data, error, refetch } = query;
  if (useRestoringIfPhone()) return <StillRestoring />;
  if (error)
    return <FailedState title="The figures didn’t load" message={explain(error)} onRetry={refetch} />;
  return data === undefined ? <Skeleton /> : children(data);
}

const MORE_AT_A_TIME = 50;

/** The first rows of a group that can grow long. */
export function Few<Item>({
  of,
  first = 20,
  children,
}: {
  of: Item[];
  first?: number;
  children(item: Item, at: number): ReactNode;
}) {
  const [shown, setShown] = useState(first);
  return (
    <>
      {of.slice(0, shown).map(children)}
      {of.length > shown && <MoreRow shown={shown} onShow={setShown} />}
    </>
  );
}

export const MoreRow = ({ shown, onShow }: { shown: number; onShow(count: number): void }) => (
  <ActionRow>
    <Button label="Show more" variant="text" onPress={() => onShow(shown + MORE_AT_A_TIME)} />
  </ActionRow>
);

/** The figure that leads a group. */
export const Headline = ({
  label,
  cents,
  children,
}: {
  label: string;
  cents: number;
  children?: ReactNode;
}) => (
  <GroupRow
    testID="figure"
    style={{ flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: SPACE.md }}
  >
    <Column accessible gap="none">
      <Text variant="supporting" ink="secondary">
        {label}
      </Text>
      <Text variant="hero" tabular>
        {formatMoney(cents)}
      </Text>
    </Column>
    {children}
  </GroupRow>
);

export const FigureRow = (props: { label: string; value: string; hint?: string }) => (
  <ValueRow testID="figure" {...props} />
);

export const AmountRow = ({ amount, ...row }: { amount: string } & Parameters<typeof ListRow>[0]) => (
  <ListRow
    status={
      <Text variant="strong" tabular>
        {amount}
      </Text>
    }
    {...row}
  />
);

export const MoneyField = (field: Omit<TypedFieldProps, 'label'>) => (
  <ParsedField
    row
    label="Amount"
    inputMode="decimal"
    placeholder="$0.00"
    parse={parseBusinessMoney}
    show={formatMoney}
    {...field}
  />
);

export const joined = (...details: (string | false | 0 | undefined)[]): string =>
  details.filter(Boolean).join(' · ');
