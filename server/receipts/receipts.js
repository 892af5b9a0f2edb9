import { listReceiptRows } from '../../rules/receipts.js';
import { formatDateWithYear, formatTime } from '../../rules/time.js';
import { sendMail } from '../accounts/delivery.js';
import { createBatchedQuery } from '../core/batchedQuery.js';
import { buildPage, PAGE_SIZE } from '../core/pagination.js';
import { raw, sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';

// One JSON value, because pg's cost per column exceeds that of parsing it.
function buildReceiptQuery(clauses) {
  return sql`
    select p.receipt || jsonb_build_object(
      'id', p.id, 'receiptNumber', p.receipt_number, 'issuedAt', p.settled_at, 'refType', p.ref_type,
      'refId', p.ref_id, 'channel', p.channel, 'tender', p.tender, 'amount', p.amount, 'fees', p.fees,
      'tip', p.tip, 'tax', p.tax, 'credit', p.credit, 'refundedAmount', p.refunded_amount,
      'currency', p.currency, 'payerName', payer.name, 'payerEmail', payer.email,
      'staffName', (select name from users where id = p.staff_id),
      'refunds', (
        select coalesce(jsonb_agg(r order by r.created_at), '[]') from (
          select id, amount, reason, status, created_at from refunds where payment_id = p.id) r)
    ) as receipt
    from payments p left join users payer on payer.id = p.user_id
    where p.settled_at is not null and ${clauses}`;
}

function toReceipt({ receipt }) {
  return { ...receipt, issuedAt: toLocalIso(new Date(receipt.issuedAt), receipt.timezone) };
}

const findReceiptRow = createBatchedQuery({ paymentId: 'uuid' }, ({ paymentId }) =>
  buildReceiptQuery(sql`p.id = ${paymentId}`),
);

export async function findReceipt(db, paymentId) {
  const row = await findReceiptRow(db, { paymentId });
  return row && toReceipt(row);
}

/** SQL over `payments p` for the page after `cursor`: a condition, its order and its limit. */
export function buildPageClauses([beforeNumber] = [Number.MAX_SAFE_INTEGER]) {
  return sql`p.receipt_number < ${beforeNumber} order by p.receipt_number desc limit ${raw(PAGE_SIZE + 1)}`;
}

/** Receipts that match `condition` (SQL over `payments p`), newest first. */
export async function listReceipts(db, condition, cursor) {
  const rows = await db.queryRows(
    buildReceiptQuery(sql`${condition} and ${buildPageClauses(cursor)}`),
  );
  return buildPage(rows.map(toReceipt), (receipt) => [receipt.receiptNumber]);
}

export async function mailReceipt(context, paymentId) {
  const { db, settings } = context;
  const receipt = await findReceipt(db, paymentId);
  if (!receipt.payerEmail) return;
  const lines = [
    `Receipt ${receipt.receiptNumber}, ${formatDateWithYear(receipt.issuedAt)} ${formatTime(receipt.issuedAt)}`,
    `${receipt.venueName}, ${receipt.addressText}`,
    receipt.eventTitle,
    '',
    ...listReceiptRows(receipt).map(({ label, value }) => `${label}: ${value}`),
    '',
    `Your QR code is in your Wallet: ${settings.publicUrl}/wallet`,
  ];
  await sendMail(context, {
    to: receipt.payerEmail,
    subject: `Your receipt for ${receipt.eventTitle}`,
    text: lines.join('\n'),
  });
}
