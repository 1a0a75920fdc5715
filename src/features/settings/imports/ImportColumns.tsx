import { COLUMN_ROLES, withRole, type ColumnRole } from '@/core/rules/imports/columns';
import { exampleOf, layoutOf, type EarlierJournal, type Layout } from '@/core/rules/imports/read';
import { ChoiceRow, ListGroup, Section, SwitchRow } from '@/design';

export function ImportColumns({
  table,
  roles,
  dayFirst,
  onChange,
}: EarlierJournal & { onChange(layout: Layout): void }) {
  function choose(column: number, role: ColumnRole) {
    const chosen = withRole(roles, column, role);
    onChange(
      chosen.indexOf('date') === roles.indexOf('date')
        ? { roles: chosen, dayFirst }
        : layoutOf(table, chosen),
    );
  }

  return (
    <Section title="Columns">
      <ListGroup>
        {table.headings.map((heading, column) => (
          <ChoiceRow<ColumnRole>
            key={column}
            label={heading}
            hint={exampleOf(table, column)}
            options={COLUMN_ROLES}
            value={roles[column]}
            onChange={(role) => choose(column, role)}
          />
        ))}
        {dayFirst !== undefined && (
          <SwitchRow
            label="The day comes first"
            detail={`3/4 is read as ${dayFirst ? 'April 3' : 'March 4'}`}
            value={dayFirst}
            onChange={(first) => onChange({ roles, dayFirst: first })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
