create table venues (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address_text text not null,
  city text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  timezone text not null,
  currency text not null,
  currency_digits integer not null,
  capacity integer not null check (capacity > 0),
  genres text[] not null,
  photo_urls text[] not null default '{}',
  -- The menu's category order. Categories that are not listed come last.
  menu_categories text[] not null default '{}',
  payout_account_id text,
  min_age integer not null default 18 check (min_age in (18, 21)),
  drinking_age integer not null default 21 check (drinking_age in (18, 21)),
  fee_pct numeric(5, 2) not null default 0 check (fee_pct between 0 and 100),
  fee_fixed integer not null default 0 check (fee_fixed >= 0),
  tax_pct numeric(6, 3) not null default 0 check (tax_pct between 0 and 100),
  created_at timestamptz not null,
  closed_at timestamptz
);

create table venue_photos (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  image bytea not null
);
create index on venue_photos (venue_id);
