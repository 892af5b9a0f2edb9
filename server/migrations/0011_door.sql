-- Every entry, by any route. An undone entry adds a row with a negative head_count.
create table admissions (
  id bigint generated always as identity primary key,
  event_id uuid not null,
  source text not null check (source in ('scan', 'table', 'waitlist', 'guestlist', 'door_sale')),
  head_count integer not null,
  staff_id uuid not null,
  created_at timestamptz not null
);
create index on admissions (event_id, created_at);

-- Every entry or comp attempt, refusals included. A repeated attempt_id replays its result.
create table scans (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null,
  event_id uuid not null,
  staff_id uuid not null,
  purpose text not null check (purpose in ('entry', 'comp')),
  attempt_id text not null,
  code_hash bytea not null,
  pass_id uuid,
  booking_id uuid,
  accepted boolean not null,
  result_code text not null,
  message text not null,
  created_at timestamptz not null
);
create index on scans (staff_id, attempt_id);
-- Partial, so that the planner cannot choose it for the replay look-up and read every recent scan.
create index on scans (event_id, created_at desc) where purpose = 'entry';
