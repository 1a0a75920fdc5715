import { useState } from 'react';

import { DeliverSheet } from '@/components/tasks/DeliverSheet';
import { breather } from '@/core/breather';
import { sum } from '@/core/lists';
import { formatDate, formatMiles, formatMoney } from '@/core/model/display';
import { leftOutOf, reconciliationOf, taxCsv, taxReport } from '@/core/output/business/tax-report';
import { centsIn, notarialIn } from '@/core/rules/business/balance';
import { daysOfMonth, nameOfRange, yearOf } from '@/core/rules/business/periods';
import { readTaxYear, type TaxYear } from '@/core/rules/business/tax-year';
import {
  Banner,
  Button,
  ButtonRow,
  ChoiceRow,
  EmptyState,
  ListGroup,
  Screen,
  Section,
  Skeleton,
} from '@/design';
import { goBack } from '@/navigation/go-back';
import { useServices } from '@/providers/services';
import { useToday } from '@/providers/useNow';

import { AmountRow, Few, FigureRow, Headline, joined, Loaded } from '../parts';
import { MileageDeduction } from '../totals/MileageDeduction';
import { useBooks, useBusiness } from '../useBusiness';

const YEARS_OFFERED = 10;
/** Until returns are due, the year that matters is the last one. */
const END_OF_TAX_SEASON = '04-30';

const isEmpty = ({ months, trips, expenses }: TaxYear) =>
  months.length + trips.length + expenses.length === 0;

export function TaxYearScreen() {
  const books = useBooks();
  const { clock } = useServices();
  const today = useToday();
  const thisYear = Number(yearOf(today));
  const [year, setYear] = useState(today.slice(5) <= END_OF_TAX_SEASON ? thisYear - 1 : thisYear);
  const [sheet, setSheet] = useState<'CSV' | 'PDF'>();
  const query = useBusiness('taxes', year, () => readTaxYear(books, year, breather(clock)));
  const taxes = query.isEnabled && query.data?.year === year ? query.data : undefined;
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => String(thisYear - back));

  const footer = taxes && !isEmpty(taxes) && (
    <ButtonRow>
      <Button label="Export CSV" variant="tinted" onPress={() => setSheet('CSV')} />
      <Button fill label="Print or PDF" onPress={() => setSheet('PDF')} />
    </ButtonRow>
  );
  return (
    <Screen title="Tax year" onBack={goBack} footer={footer}>
      <ListGroup>
        <ChoiceRow
          label="Year"
          options={years.map((value) => ({ value, label: value }))}
          value={String(year)}
          onChange={(picked) => setYear(Number(picked))}
        />
      </ListGroup>
      {!!taxes?.unread && <Banner tone="warning" message={leftOutOf(taxes)} />}
      <Loaded query={query}>{() => (taxes ? <Report taxes={taxes} /> : <Skeleton />)}</Loaded>
      {sheet && taxes && (
        <DeliverSheet
          printable={sheet === 'PDF'}
          title={`Tax year ${year}`}
          message="Income, the mileage log and expenses, for you or your accountant. It names no signer or street."
          make={async () =>
            sheet === 'PDF' ? taxReport(taxes, (await books.commission())?.fullName, today) : taxCsv(taxes)
          }
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

function Report({ taxes }: { taxes: TaxYear }) {
  const { year, income, byClient, months, trips, deduction, expenses, byKind } = taxes;
  if (isEmpty(taxes))
    return (
      <EmptyState
        icon="calculator-outline"
        title={`Nothing in ${year}`}
        message="It has no fees, payments, trips or expenses. Choose another year."
      />
    );

  return (
    <>
      <ListGroup>
        <Headline label="Income received" cents={centsIn(income)} />
        <FigureRow
          label="Notarial fees"
          value={formatMoney(notarialIn(income))}
          hint="Only these are exempt from self-employment tax."
        />
        <FigureRow label="Other income" value={formatMoney(centsIn(income) - notarialIn(income))} />
      </ListGroup>
      {byClient.length > 0 && (
        <Section title="By client">
          <ListGroup>
            <Few of={byClient} first={10}>
              {({ name, cents, notarialCents }, at) => (
                <AmountRow
                  key={at}
                  testID="figure"
                  label={name}
                  detail={`${formatMoney(notarialCents)} notarial`}
                  amount={formatMoney(cents)}
                />
              )}
            </Few>
          </ListGroup>
        </Section>
      )}
      {byKind.length > 0 && (
        <Section title="Expenses" note={formatMoney(centsIn(expenses))}>
          <ListGroup>
            {byKind.map(({ kind, cents }) => (
              <AmountRow key={kind} testID="figure" label={kind} amount={formatMoney(cents)} />
            ))}
          </ListGroup>
        </Section>
      )}
      <MileageDeduction lines={deduction} />
      {trips.length > 0 && (
        <Section
          title="Mileage log"
          note={`${formatMiles(sum(trips.map(({ mileageTenths }) => mileageTenths)))} mi`}
        >
          <ListGroup>
            <Few of={trips} first={5}>
              {({ date, seq, purpose, town, mileageTenths }, at) => (
                <AmountRow
                  key={at}
                  label={purpose}
                  detail={joined(formatDate(date), seq && `Entry ${seq}`, town)}
                  amount={`${formatMiles(mileageTenths)} mi`}
                />
              )}
            </Few>
          </ListGroup>
        </Section>
      )}
      {months.length > 0 && (
        <Section title="Received by month">
          <ListGroup>
            {months.map(({ month, chargedCents, receivedCents }) => (
              <AmountRow
                key={month}
                label={nameOfRange(daysOfMonth(month))}
                detail={`${formatMoney(chargedCents)} charged`}
                amount={formatMoney(receivedCents)}
              />
            ))}
          </ListGroup>
          <ListGroup>
            {reconciliationOf(taxes).map(([label, value]) => (
              <FigureRow key={label} label={label} value={value} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
