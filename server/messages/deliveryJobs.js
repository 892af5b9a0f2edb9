import { sql } from '../core/sql.js';

export async function pushMessage({ db, push }, messageId) {
  if (!push) return;
  const notifications = await db.queryRows(sql`
    select d.token, d.platform, m.title, m.body, m.path
    from messages m join device_tokens d on d.user_id = m.user_id
    where m.id = ${messageId}`);
  await Promise.all(
    notifications.map(async (notification) => {
      const { status } = await push.send(notification);
      if (status === 'invalid_token') {
        await db.execute(sql`delete from device_tokens where token = ${notification.token}`);
      }
    }),
  );
}

export async function mailMessage({ db, mail, settings }, messageId) {
  const message = await db.queryRow(sql`
    select u.email, m.title, m.body, m.path
    from messages m join users u on u.id = m.user_id
    where m.id = ${messageId} and u.deleted_at is null`);
  if (!message) return;
  await mail.send({
    to: message.email,
    subject: message.title,
    text: `${message.body}\n\n${settings.publicUrl}${message.path ?? '/'}`,
  });
}
