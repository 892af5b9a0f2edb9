create table guestlist_entries (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  event_id uuid not null references events,
  -- Null for a house name.
  promoter_id uuid references memberships,
  guest_name text not null,
  search_name text generated always as (btrim(normalize_name(guest_name))) stored,
  party_size integer not null check (party_size > 0),
  arrived_count integer not null default 0 check (arrived_count between 0 and party_size),
  checked_in boolean generated always as (arrived_count = party_size) stored,
  created_at timestamptz not null
);
create index on guestlist_entries (event_id, search_name, id);
create index on guestlist_entries (promoter_id, event_id);
