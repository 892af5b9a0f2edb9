import { View } from 'react-native';
import { api } from '../../lib/api';
import { useAction } from '../../lib/hooks/useAction';
import { useFloor } from '../../lib/queries/tables';
import { useWorkingEvent } from '../../lib/workspaces';
import { formatCount } from '../../rules/text';
import { MenuRow, Notice, QueryView, Sheet } from '../ui';

function countFreeSeats({ capacity, booking }) {
  return capacity - (booking?.partySize ?? 0);
}

function TableChoiceSheet({ title, isSuitable, emptyMessage, successMessage, onChoose, onClose }) {
  const floorQuery = useFloor(useWorkingEvent().id);
  const choose = useAction(onChoose, { successMessage, onSuccess: onClose });
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryView query={floorQuery}>
        {({ tables }) => (
          <View>
            {!tables.some(isSuitable) && <Notice tone="amber">{emptyMessage}</Notice>}
            {tables.filter(isSuitable).map((table) => (
              <MenuRow
                key={table.id}
                icon="people"
                tone="violet"
                title={table.label}
                subtitle={`${formatCount(countFreeSeats(table), 'seat')} free`}
                onPress={() => choose.run(table.id)}
              />
            ))}
          </View>
        )}
      </QueryView>
    </Sheet>
  );
}

export function MoveBookingSheet({ fromTable, onClose }) {
  const { booking } = fromTable;
  return (
    <TableChoiceSheet
      title="Move to"
      isSuitable={(table) =>
        !table.booking && table.vipOnly === fromTable.vipOnly && table.capacity >= booking.partySize
      }
      emptyMessage="No free table is large enough."
      successMessage="Party moved"
      onChoose={(tableId) => api.bookings.move(booking.id, tableId)}
      onClose={onClose}
    />
  );
}

export function SeatVipSheet({ passId, onClose }) {
  return (
    <TableChoiceSheet
      title="Seat at"
      isSuitable={(table) => table.vipOnly && countFreeSeats(table) > 0}
      emptyMessage="No table that is kept for VIP passes has a free seat."
      successMessage="VIP seated"
      onChoose={(tableId) => api.tables.seatVip(passId, tableId)}
      onClose={onClose}
    />
  );
}
