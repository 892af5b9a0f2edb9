import { enqueueJobs, JOB_PRIORITY } from '../core/jobs.js';
import { getUserRoom } from '../core/rooms.js';
import { sql } from '../core/sql.js';

/**
 * Puts one message in each user's inbox and enqueues its push, and its e-mail if `byEmail`.
 * Null, repeated and deleted users are skipped. The text must not name any person.
 */
export async function sendMessage(tx, userIds, { title, body, path = null, byEmail = false }) {
  if (userIds.length === 0) return;
  const messages = await tx.queryRows(sql`
    insert into messages (user_id, title, body, path, created_at)
    select id, ${title}, ${body}, ${path}, ${tx.now} from users
    where id = any(${userIds}::uuid[]) and deleted_at is null
    returning id, user_id,
      array(select d.id from device_tokens d where d.user_id = messages.user_id) as device_ids`);

  // One job per device, so that retrying one device does not repeat the push on the others.
  const pushIds = messages.flatMap(({ id, deviceIds }) =>
    deviceIds.map((deviceId) => `${id}:${deviceId}`),
  );
  const mailIds = byEmail ? messages.map((message) => message.id) : [];
  await enqueueJobs(tx, 'pushMessage', pushIds);
  await enqueueJobs(tx, 'mailMessage', mailIds, JOB_PRIORITY.low);
  for (const { userId } of messages) tx.sendHint(getUserRoom(userId), 'inbox');
}
