import { ForbiddenError, NotFoundError, UnauthorizedError } from '../core/errors.js';
import { idSchema } from '../core/schemas.js';
import { hashSecret } from '../core/secrets.js';
import { raw, sql } from '../core/sql.js';

const userColumns = sql`u.id, u.email, u.name, u.dob`;

function buildSessionQuery(sessionHash) {
  return sql`
    select ${userColumns} from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${sessionHash}`;
}

// Reads the session, the resource's venue and the caller's roles there in one round trip.
function buildResourceQuery(sessionHash, { table, allowsOwner }, resourceId) {
  const venueId = raw(table === 'venues' ? 'resource.id' : 'resource.venue_id');
  return sql`
    select ${userColumns}, ${venueId} as venue_id,
      ${raw(allowsOwner ? 'resource.user_id is not distinct from u.id' : 'false')} as is_owner,
      array(
        select role from memberships m where m.user_id = u.id and m.venue_id = ${venueId} and m.active
      ) as roles
    from sessions s join users u on u.id = s.user_id
    left join ${raw(table)} resource on resource.id = ${idSchema.safeParse(resourceId).data ?? null}
    where s.token_hash = ${sessionHash}`;
}

/**
 * Enforces the route's access rule and sets `request.user` to `{ id, email, name, dob, sessionHash }`.
 * Under a resource rule it also has `venueId`, `roles` (at that venue) and `isOwner`.
 */
export async function authorizeRequest(db, request) {
  const { access } = request.routeOptions.config;
  if (access.type === 'public') return;
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token && access.type === 'optional') return;
  if (!token) throw new UnauthorizedError();

  const sessionHash = hashSecret(token);
  const user = await db.queryRow(
    access.type === 'resource'
      ? buildResourceQuery(sessionHash, access, request.params.id)
      : buildSessionQuery(sessionHash),
  );
  if (!user) throw new UnauthorizedError();
  user.sessionHash = sessionHash;
  request.user = user;

  if (access.type !== 'resource') return;
  if (!user.venueId) throw new NotFoundError();
  const hasRole = user.roles.some((role) => access.roles.includes(role));
  if (!hasRole && !user.isOwner) throw new ForbiddenError();
}
