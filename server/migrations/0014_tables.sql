create table venue_tables (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  label text not null,
  capacity integer not null check (capacity > 0),
  min_spend integer not null check (min_spend >= 0),
  -- Kept for VIP pass holders instead of being for sale.
  vip_only boolean not null default false,
  deleted_at timestamptz
);
create index on venue_tables (venue_id);

create table bookings (
  id uuid primary key,
  venue_id uuid not null references venues,
  event_id uuid not null references events,
  table_id uuid not null references venue_tables,
  user_id uuid not null references users,
  payment_id uuid references payments,
  -- The VIP pass that this seat came with.
  pass_id uuid references passes,
  status text not null check (status in ('held', 'confirmed', 'seated', 'closed', 'refunded')),
  party_size integer not null check (party_size > 0),
  min_spend integer not null,
  credit integer not null check (credit between 0 and min_spend),
  qr_secret text not null,
  code text not null unique,
  held_until timestamptz,
  seated_at timestamptz,
  created_at timestamptz not null
);
create unique index bookings_one_live on bookings (event_id, table_id)
  where status in ('held', 'confirmed', 'seated');
create index on bookings (event_id);
create index on bookings (user_id, event_id);
