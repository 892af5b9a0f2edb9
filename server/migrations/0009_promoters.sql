create table event_promoters (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  event_id uuid not null references events,
  membership_id uuid not null references memberships,
  code text not null,
  -- The most people that this promoter may put on the guestlist; null means no cap.
  guestlist_cap integer check (guestlist_cap >= 0),
  active boolean not null default true,
  unique (event_id, code),
  unique (membership_id, event_id)
);

create table promoter_payouts (
  id uuid primary key default gen_random_uuid(),
  event_promoter_id uuid not null references event_promoters,
  amount bigint not null check (amount > 0),
  recorded_by uuid not null references users,
  created_at timestamptz not null
);
create index on promoter_payouts (event_promoter_id);
