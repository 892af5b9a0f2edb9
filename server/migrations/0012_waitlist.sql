create table waitlist_entries (
  id uuid primary key default gen_random_uuid(),
  -- Queue order. Position is the rank of this number among waiting and called parties.
  sequence_number bigint generated always as identity,
  venue_id uuid not null references venues,
  event_id uuid not null references events,
  -- A walk-up has guest_name instead of user_id.
  user_id uuid references users,
  guest_name text,
  party_size integer not null check (party_size between 1 and 8),
  status text not null check (status in ('waiting', 'called', 'admitted', 'no_show', 'left')),
  joined_at timestamptz not null,
  called_at timestamptz,
  -- When the entry became admitted, no_show or left.
  closed_at timestamptz,
  -- How many of the party are inside, so that the rest may follow.
  admitted_count integer not null default 0
);
create unique index waitlist_entries_one_active on waitlist_entries (user_id, event_id)
  where status in ('waiting', 'called');
create index on waitlist_entries (event_id, sequence_number) include (status, called_at)
  where status in ('waiting', 'called');
create index on waitlist_entries (event_id, closed_at) include (status) where closed_at is not null;
create index on waitlist_entries (user_id, event_id, sequence_number desc);
create index on waitlist_entries (called_at) where status = 'called';
