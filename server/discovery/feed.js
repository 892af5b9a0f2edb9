import { calculateGuestPrice } from '../../rules/pricing.js';
import { addMilliseconds, HOUR_MS } from '../../rules/time.js';
import { buildRow } from '../core/database.js';
import { buildNameMatch } from '../core/nameSearch.js';
import { buildPage } from '../core/pagination.js';
import { join, raw, sql } from '../core/sql.js';
import { buildLineStatsQuery, calculateMeasuredWait } from '../waitlist/lineStats.js';
import { buildCeilingCondition, isWithinCeiling } from './priceCeiling.js';

const FEED_PAGE_SIZE = 20;
const BATCH_SIZE = FEED_PAGE_SIZE + 1;
const KILOMETRES_PER_DEGREE = 111.195;
// From local midnight to 06:00 the next day, on a night when the clocks go back.
const LONGEST_TONIGHT_MS = 31 * HOUR_MS;

// The equirectangular approximation, which is within 1% over the distances that the filter offers.
function buildDistanceKm({ lat, lng }) {
  if (lat === undefined) return sql`null::float8`;
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  const longitudeDifference = sql`least(abs(e.lng - ${lng}), 360 - abs(e.lng - ${lng}))`;
  return sql`${raw(KILOMETRES_PER_DEGREE)}
    * sqrt((e.lat - ${lat}) ^ 2 + (${longitudeDifference} * ${longitudeScale}) ^ 2)`;
}

function buildConditions(filters, { cursor, now }) {
  const { when, city, venueId, genre, hasWaitlist, maxPrice, q, lat, radiusKm } = filters;
  const conditions = [sql`e.status = 'published' and e.ends_at > ${now}`];
  if (when === 'tonight') {
    // The bound on starts_at is implied, and lets the index scan stop early.
    conditions.push(
      sql`e.tonight_from <= ${now} and e.starts_at < ${addMilliseconds(now, LONGEST_TONIGHT_MS)}`,
    );
  }
  if (when === 'upcoming') conditions.push(sql`e.tonight_from > ${now}`);
  if (city) conditions.push(sql`e.city_key = (select normalize_name(${city}))`);
  if (venueId) conditions.push(sql`e.venue_id = ${venueId}`);
  if (genre) conditions.push(sql`e.genres && ${genre.split(/\s*,\s*/)}`);
  if (hasWaitlist) conditions.push(sql`e.waitlist_enabled`);
  if (q) conditions.push(buildNameMatch('e.search_name', q));
  if (maxPrice !== undefined) conditions.push(buildCeilingCondition(filters));
  if (radiusKm) {
    const radiusDegrees = radiusKm / KILOMETRES_PER_DEGREE;
    conditions.push(sql`e.lat between ${lat - radiusDegrees} and ${lat + radiusDegrees}`);
    conditions.push(sql`${buildDistanceKm(filters)} <= ${radiusKm}`);
  }
  if (cursor) conditions.push(sql`(e.starts_at, e.id) > (${cursor[0]}, ${cursor[1]})`);
  return join(conditions, ' and ');
}

const SQL_BY_FIELD = {
  id: 'e.id',
  title: 'e.title',
  genres: 'e.genres',
  startsAt: 'e.starts_local',
  endsAt: 'e.ends_local',
  isRunning: 'e.is_running',
  distanceKm: 'e.distance_km',
  waitlistEnabled: 'e.waitlist_enabled',
  venueId: 'v.id',
  venueName: 'v.name',
  city: 'v.city',
  currency: 'v.currency',
  capacity: 'v.capacity',
  feePct: 'v.fee_pct',
  feeFixed: 'v.fee_fixed',
  photoUrl: 'v.photo_urls[1]',
  waitlistLength: 'line.waitlist_length',
  admitIntervalSeconds: 'line.admit_interval_seconds',
  inside: '(select inside from door_counts where event_id = e.id)',
  passTypeTuples:
    'array(select array[base_price, dynamic::integer, sold, stock, max_price] from pass_types where event_id = e.id)',
};
const FIELD_NAMES = Object.keys(SQL_BY_FIELD);
const tupleJson = raw(`json_build_array(${Object.values(SQL_BY_FIELD).join()})`);

// One JSON array of tuples, which costs less to build and parse than rows or JSON objects.
async function queryFeedRows(db, filters, { cursor, now }) {
  const { tuples } = await db.queryRow(sql`
    select coalesce(json_agg(tuple), '[]') as tuples from (
      select ${tupleJson} as tuple
      from (
        select e.id, e.venue_id, e.title, e.starts_at, e.starts_local, e.ends_local, e.waitlist_enabled,
          e.genres, e.starts_at <= ${now} as is_running, ${buildDistanceKm(filters)} as distance_km
        from events e where ${buildConditions(filters, { cursor, now })}
        order by e.starts_at, e.id limit ${raw(BATCH_SIZE)}
      ) e join venues v on v.id = e.venue_id,
      lateral (${buildLineStatsQuery(sql`e.id`, now)}) line
      order by e.starts_at, e.id) card`);
  return tuples.map((tuple) => buildRow(FIELD_NAMES, tuple));
}

/** Null until somebody is inside, so that an unmeasured room shows nothing. */
export function calculateOccupancyPct({ inside, capacity }) {
  return inside === 0 ? null : Math.max(1, Math.min(100, Math.floor((100 * inside) / capacity)));
}

function toPassType([basePrice, dynamic, sold, stock, maxPrice]) {
  return { basePrice, dynamic: Boolean(dynamic), sold, stock, maxPrice };
}

function toFeedItem(row) {
  const passTypes = row.passTypeTuples?.map(toPassType) ?? [];
  const prices = passTypes
    .filter((passType) => passType.sold < passType.stock)
    .map((passType) => calculateGuestPrice(passType, row));
  return {
    id: row.id,
    title: row.title,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    isRunning: row.isRunning,
    genres: row.genres,
    venueId: row.venueId,
    venueName: row.venueName,
    city: row.city,
    photoUrl: row.photoUrl,
    distanceKm: row.distanceKm,
    currency: row.currency,
    lowestPrice: prices.length > 0 ? Math.min(...prices) : null,
    isSoldOut: passTypes.length > 0 && prices.length === 0,
    waitlistEnabled: row.waitlistEnabled,
    waitlistLength: row.waitlistLength,
    waitMinutes: calculateMeasuredWait(row),
    occupancyPct: calculateOccupancyPct(row),
  };
}

function getSortKey(item) {
  return [new Date(item.startsAt), item.id];
}

/** Events in start order, which puts running ones first. */
export async function listFeed({ db, clock }, filters) {
  const now = clock.now();
  const items = [];
  let { cursor } = filters;
  // Prices are calculated in JavaScript, so a price ceiling may need several batches to fill a page.
  do {
    const batch = (await queryFeedRows(db, filters, { cursor, now })).map(toFeedItem);
    items.push(...batch.filter((item) => isWithinCeiling(item, filters)));
    cursor = batch.length === BATCH_SIZE ? getSortKey(batch.at(-1)) : null;
  } while (cursor && items.length < BATCH_SIZE);
  return buildPage(items, getSortKey, FEED_PAGE_SIZE);
}

export async function listFilterOptions({ db, clock }) {
  const isOpen = sql`e.status = 'published' and e.ends_at > ${clock.now()}`;
  const cities = await db.queryRows(sql`
    select mode() within group (order by v.city) as name,
      mode() within group (order by v.currency) as currency
    from events e join venues v on v.id = e.venue_id
    where ${isOpen} group by e.city_key order by e.city_key`);
  const genres = await db.queryRows(sql`
    select genre from events e, unnest(e.genres) as genre
    where ${isOpen} group by genre order by count(*) desc, genre limit 30`);
  return { cities, genres: genres.map((row) => row.genre) };
}
