import { createBatchedQuery } from '../core/batchedQuery.js';
import { ForbiddenError, NotFoundError, UnauthorizedError } from '../core/errors.js';
import { idSchema } from '../core/schemas.js';
import { hashSecret } from '../core/secrets.js';
import { raw, sql } from '../core/sql.js';

const userColumns = sql`u.id, u.email, u.name, u.dob`;

const findSessionUser = createBatchedQuery(
  { sessionHash: 'bytea' },
  ({ sessionHash }) => sql`
    select ${userColumns} from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${sessionHash}`,
);

// Reads the session, the resource's venue and the caller's roles there in one round trip.
function createResourceQuery({ table, allowsOwner }) {
  const venueId = raw(table === 'venues' ? 'resource.id' : 'resource.venue_id');
  return createBatchedQuery(
    { sessionHash: 'bytea', resourceId: 'uuid' },
    ({ sessionHash, resourceId }) => sql`
    select ${userColumns}, ${venueId} as venue_id,
      ${raw(allowsOwner ? 'resource.user_id is not distinct from u.id' : 'false')} as is_owner,
      to_json(array(
        select role from memberships m where m.user_id = u.id and m.venue_id = ${venueId} and m.active
      )) as roles
    from sessions s join users u on u.id = s.user_id
    left join ${raw(table)} resource on resource.id = ${resourceId}
    where s.token_hash = ${sessionHash}`,
  );
}

const resourceQueryByKey = new Map();

function findUser(db, { access, sessionHash, params }) {
  if (access.type !== 'resource') return findSessionUser(db, { sessionHash });
  const key = `${access.table} ${access.allowsOwner}`;
  if (!resourceQueryByKey.has(key)) resourceQueryByKey.set(key, createResourceQuery(access));
  const resourceId = idSchema.safeParse(params.id).data;
  return resourceQueryByKey.get(key)(db, { sessionHash, resourceId });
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
  const user = await findUser(db, { access, sessionHash, params: request.params });
  if (!user) throw new UnauthorizedError();
  user.sessionHash = sessionHash;
  request.user = user;

  if (access.type !== 'resource') return;
  if (!user.venueId) throw new NotFoundError();
  const hasRole = user.roles.some((role) => access.roles.includes(role));
  if (!hasRole && !user.isOwner) throw new ForbiddenError();
}
