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
create unique index venue_tables_label_key on venue_tables (venue_id, lower(label))
  where deleted_at is null;

create table bookings (
  id uuid primary key,
  venue_id uuid not null references venues,
  event_id uuid not null references events,
  table_id uuid not null references venue_tables,
  user_id uuid not null references users,
  -- Null while held, and for VIP seating.
  payment_id uuid references payments,
  status text not null check (status in ('held', 'confirmed', 'seated', 'closed', 'refunded')),
  party_size integer not null check (party_size > 0),
  min_spend integer not null,
  credit integer not null check (credit between 0 and min_spend),
  qr_secret text not null,
  code text not null unique,
  -- The secret of the link by which friends join the booth.
  share_code text not null unique,
  guests_can_spend boolean not null default false,
  held_until timestamptz,
  refused_full_at timestamptz,
  seated_at timestamptz,
  created_at timestamptz not null
);
create unique index bookings_one_live on bookings (event_id, table_id)
  where status in ('held', 'confirmed', 'seated');
create index on bookings (event_id);
create index on bookings (user_id, event_id);
create index on bookings (table_id) where status in ('confirmed', 'seated');

create table booking_guests (
  booking_id uuid not null references bookings,
  user_id uuid not null references users,
  primary key (booking_id, user_id)
);
create index on booking_guests (user_id);

create table vip_seats (
  pass_id uuid primary key references passes,
  booking_id uuid not null references bookings
);
create index on vip_seats (booking_id);
