import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormMoney, FormSheet, FormSwitch, FormText, FormWholeNumber } from '../../components/form';
import {
  Button,
  Card,
  ConfirmButton,
  Grid,
  Icon,
  QueryList,
  Row,
  Screen,
} from '../../components/ui';
import { api } from '../../lib/api';
import { useApiForm } from '../../lib/hooks/useApiForm';
import { joinDetails } from '../../lib/labels';
import { useTables } from '../../lib/queries/tables';
import { useIsWideLayout } from '../../lib/theme';
import { useWorkspace } from '../../lib/workspaces';
import { formatMoney } from '../../rules/money';

function suggestLabel(tables = []) {
  const boothNumbers = tables.map(({ label }) => Number(label.match(/^Booth (\d+)$/i)?.[1] ?? 0));
  return `Booth ${Math.max(0, ...boothNumbers) + 1}`;
}

/** A `table` without an id is a new one. */
function TableSheet({ table, onClose }) {
  const { venueId, currency } = useWorkspace();
  const form = useApiForm({
    defaultValues: table,
    submitValues(values) {
      const fields = { ...values, minSpend: values.minSpend || 0 };
      return table.id ? api.tables.update(table.id, fields) : api.tables.create(venueId, fields);
    },
    onSuccess: onClose,
  });
  const vipOnly = useWatch({ control: form.control, name: 'vipOnly' });
  return (
    <FormSheet
      form={form}
      title={table.id ? 'Edit table' : 'New table'}
      submitLabel="Save table"
      onClose={onClose}
    >
      <FormText form={form} name="label" label="Name" autoCapitalize="words" />
      <Grid columnCount={2}>
        <FormWholeNumber form={form} name="capacity" label="Seats" />
        {!vipOnly && (
          <FormMoney form={form} name="minSpend" label="Minimum spend" currency={currency} />
        )}
      </Grid>
      <FormSwitch
        form={form}
        name="vipOnly"
        label="Keep for VIP passes"
        hint="Not for sale: the door seats VIP guests here"
      />
      {table.id && (
        <ConfirmButton
          isCompact
          label="Delete table"
          dialog={{
            title: `Delete ${table.label}?`,
            message: 'Past bookings keep it.',
            confirmLabel: 'Delete',
            onConfirm: () => api.tables.delete(table.id),
            onSuccess: onClose,
          }}
        />
      )}
    </FormSheet>
  );
}

export default function TablesScreen() {
  const { venueId, venueName, currency } = useWorkspace();
  const tablesQuery = useTables(venueId);
  const [editedTable, setEditedTable] = useState(null);
  const newTable = {
    label: suggestLabel(tablesQuery.data),
    capacity: 6,
    minSpend: null,
    vipOnly: false,
  };
  return (
    <Screen
      isWide
      isScrollable={false}
      title="Tables"
      subtitle={venueName}
      footer={<Button icon="add" label="New table" onPress={() => setEditedTable(newTable)} />}
    >
      <QueryList
        query={tablesQuery}
        columnCount={useIsWideLayout() ? 2 : 1}
        renderItem={(table) => (
          <Card onPress={() => setEditedTable(table)}>
            <Row
              icon={table.vipOnly ? 'diamond' : 'people'}
              tone="violet"
              title={table.label}
              subtitle={joinDetails(
                `Seats ${table.capacity}`,
                table.vipOnly
                  ? 'Kept for VIP passes'
                  : `${formatMoney(table.minSpend, currency)} minimum`,
              )}
            >
              <Icon name="create-outline" tone="muted" />
            </Row>
          </Card>
        )}
        empty={{
          icon: 'people',
          title: 'No tables yet',
          message: 'Guests book a table by prepaying its minimum spend.',
        }}
      />
      {editedTable && <TableSheet table={editedTable} onClose={() => setEditedTable(null)} />}
    </Screen>
  );
}
