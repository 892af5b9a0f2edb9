import { sendMail, sendPush } from '../accounts/delivery.js';
import { sql } from '../core/sql.js';

/** `pushId` is `messageId:deviceId`. */
export async function pushMessage(context, pushId) {
  const { db, push } = context;
  if (!push) return;
  const [messageId, deviceId] = pushId.split(':');
  const notification = await db.queryRow(sql`
    select d.token, d.platform, m.title, m.body, m.path
    from messages m join device_tokens d on d.user_id = m.user_id
    where m.id = ${messageId} and d.id = ${deviceId}`);
  if (!notification) return;
  const { status } = await sendPush(context, notification);
  if (status === 'invalid_token') {
    await db.execute(sql`delete from device_tokens where id = ${deviceId}`);
  }
}

export async function mailMessage(context, messageId) {
  const { db, settings } = context;
  const message = await db.queryRow(sql`
    select u.email, m.title, m.body, m.path
    from messages m join users u on u.id = m.user_id
    where m.id = ${messageId} and u.deleted_at is null`);
  if (!message) return;
  await sendMail(context, {
    to: message.email,
    subject: message.title,
    text: `${message.body}\n\n${settings.publicUrl}${message.path ?? '/'}`,
  });
}
