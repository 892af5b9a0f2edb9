import { useState } from 'react';
import { View } from 'react-native';
import { api } from '../../lib/api';
import { useAdmission } from '../../lib/hooks/useAdmission';
import { BOOKING_BADGES, joinDetails } from '../../lib/labels';
import { useFloor } from '../../lib/queries/tables';
import { useIsWideLayout } from '../../lib/theme';
import { useWorkingEvent, useWorkspace } from '../../lib/workspaces';
import { formatMoney } from '../../rules/money';
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  ConfirmButton,
  ConfirmDialog,
  FigureRow,
  QueryList,
  Row,
} from '../ui';
import { MoveBookingSheet, SeatVipSheet } from './TableSheets';

const FREE_BADGE = { label: 'Free', tone: 'muted', icon: 'ellipse-outline' };

function BookingControls({ table: { label, booking }, canSeat, onMove }) {
  const { currency } = useWorkspace();
  const seat = useAdmission((override) => api.bookings.seat(booking.id, { override }));
  const credit = formatMoney(booking.credit, currency);
  return (
    <>
      <View className="rounded-md bg-raised py-2">
        <FigureRow
          figures={[
            { label: 'Party', value: booking.partySize },
            { label: 'Spent', value: formatMoney(booking.spend, currency) },
            { label: 'Credit left', value: credit },
          ]}
        />
      </View>
      <ButtonRow>
        <Button variant="secondary" isCompact label="Move" onPress={onMove} />
        {booking.status === 'confirmed' && canSeat && (
          <Button isCompact label="Seat party" isBusy={seat.isPending} onPress={seat.run} />
        )}
        {booking.status === 'seated' && (
          <ConfirmButton
            isCompact
            label="Close table"
            dialog={{
              title: `Close ${label}?`,
              message: `The party can no longer order to it, and ${credit} of unspent credit lapses.`,
              confirmLabel: 'Close it',
              onConfirm: () => api.bookings.close(booking.id),
            }}
          />
        )}
      </ButtonRow>
      {seat.overrideDialog && <ConfirmDialog {...seat.overrideDialog} />}
    </>
  );
}

/** Tonight's tables. Seating admits people, so only the door has `canSeat`. */
export function FloorPlan({ canSeat }) {
  const floorQuery = useFloor(useWorkingEvent().id);
  const [tableToVacate, setTableToVacate] = useState(null);
  const [vipPassId, setVipPassId] = useState(null);
  const unseatedVips = (canSeat && floorQuery.data?.unseatedVips) || [];
  return (
    <>
      <QueryList
        query={floorQuery}
        items={floorQuery.data?.tables}
        columnCount={useIsWideLayout() ? 2 : 1}
        header={unseatedVips.map((pass) => (
          <Card key={pass.id} stripeTone="violet">
            <Row icon="diamond" tone="violet" title={pass.name} subtitle="VIP without a table">
              <Button isCompact label="Seat VIP" onPress={() => setVipPassId(pass.id)} />
            </Row>
          </Card>
        ))}
        renderItem={(table) => {
          const badge = table.booking ? BOOKING_BADGES[table.booking.status] : FREE_BADGE;
          return (
            <Card className="grow" role="group" aria-label={table.label} stripeTone={badge.tone}>
              <Row
                icon={table.vipOnly ? 'diamond' : 'people'}
                tone="violet"
                title={table.label}
                subtitle={joinDetails(
                  table.booking?.name,
                  `Seats ${table.capacity}`,
                  table.vipOnly && 'Kept for VIP',
                )}
              >
                <Badge {...badge} />
              </Row>
              {table.booking && (
                <BookingControls
                  table={table}
                  canSeat={canSeat}
                  onMove={() => setTableToVacate(table)}
                />
              )}
            </Card>
          );
        }}
        empty={{
          icon: 'people',
          title: 'No tables',
          message: 'A manager can add them under Tables.',
        }}
      />
      {tableToVacate && (
        <MoveBookingSheet fromTable={tableToVacate} onClose={() => setTableToVacate(null)} />
      )}
      {vipPassId && <SeatVipSheet passId={vipPassId} onClose={() => setVipPassId(null)} />}
    </>
  );
}
