import { formatTime } from '../../rules/time';
import { IconLine, Notice } from '../ui';

export function BarStatusNotices({
  status: { ordersPaused, waitMinutes, lastCallAt, isAfterLastCall },
}) {
  return (
    <>
      {ordersPaused && <Notice tone="amber">The bar has paused phone orders for now.</Notice>}
      {isAfterLastCall && (
        <Notice tone="amber">Last call has passed, so no more alcohol is served.</Notice>
      )}
      {lastCallAt !== null && !isAfterLastCall && (
        <IconLine icon="alarm">{`Last call is at ${formatTime(lastCallAt)}.`}</IconLine>
      )}
      {waitMinutes !== null && !ordersPaused && (
        <IconLine icon="time">{`Orders are taking about ${Math.max(1, waitMinutes)} min.`}</IconLine>
      )}
    </>
  );
}
