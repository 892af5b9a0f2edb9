create table event_promoters (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  event_id uuid not null references events,
  -- Copied from the event, so that a promoter's latest events are found without reading the rest.
  event_starts_at timestamptz not null,
  membership_id uuid not null references memberships,
  code text not null,
  -- The most people that this promoter may put on the guestlist; null means no cap.
  guestlist_cap integer check (guestlist_cap >= 0),
  active boolean not null default true,
  unique (event_id, code),
  unique (membership_id, event_id)
);
create index on event_promoters (membership_id, event_starts_at, id);

create function copy_event_start() returns trigger language plpgsql as $$
begin
  select starts_at into new.event_starts_at from events where id = new.event_id;
  return new;
end $$;

create trigger copy_event_start before insert on event_promoters
  for each row execute function copy_event_start();

create function copy_event_start_to_promoters() returns trigger language plpgsql as $$
begin
  update event_promoters set event_starts_at = new.starts_at where event_id = new.id;
  return null;
end $$;

create trigger copy_start_to_promoters after update of starts_at on events
  for each row when (new.starts_at <> old.starts_at) execute function copy_event_start_to_promoters();

create table promoter_payouts (
  id uuid primary key default gen_random_uuid(),
  event_promoter_id uuid not null references event_promoters,
  amount bigint not null check (amount > 0),
  recorded_by uuid not null references users,
  created_at timestamptz not null
);
create index on promoter_payouts (event_promoter_id);
