import { listReceiptRows } from '../../rules/receipts.js';
import { formatDateWithYear, formatTime } from '../../rules/time.js';
import { sendMail } from '../accounts/delivery.js';
import { buildPage, PAGE_SIZE } from '../core/pagination.js';
import { sql } from '../core/sql.js';
import { toLocalIso } from '../core/zonedTime.js';

async function queryReceipts(db, clauses) {
  const payments = await db.queryRows(sql`
    select p.*, payer.name as payer_name, payer.email as payer_email,
      (select name from users where id = p.staff_id) as staff_name, (
        select coalesce(json_agg(r order by r.created_at), '[]') from (
          select id, amount, reason, status, created_at from refunds where payment_id = p.id) r
      ) as refunds
    from payments p left join users payer on payer.id = p.user_id
    where p.settled_at is not null and ${clauses}`);
  return payments.map(({ receipt, ...payment }) => ({
    ...payment,
    ...receipt,
    issuedAt: toLocalIso(payment.settledAt, receipt.timezone),
  }));
}

export async function findReceipt(db, paymentId) {
  const [receipt] = await queryReceipts(db, sql`p.id = ${paymentId}`);
  return receipt;
}

/** Receipts that match `condition` (SQL over `payments p`), newest first. */
export async function listReceipts(db, condition, [beforeNumber] = [Number.MAX_SAFE_INTEGER]) {
  const receipts = await queryReceipts(
    db,
    sql`${condition} and p.receipt_number < ${beforeNumber} order by p.receipt_number desc limit ${PAGE_SIZE + 1}`,
  );
  return buildPage(receipts, (receipt) => [receipt.receiptNumber]);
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
