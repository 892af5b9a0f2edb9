create table events (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  title text not null,
  description text not null default '',
  genres text[] not null,
  status text not null default 'draft' check (status in ('draft', 'published', 'cancelled', 'ended')),
  -- A cancelled draft was never public, so it stays hidden from guests and reports.
  cancelled_as_draft boolean not null default false,
  was_published boolean generated always as (status <> 'draft' and not cancelled_as_draft) stored,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  -- Derived from the times and the venue's zone on write, so reads do no zone arithmetic.
  starts_local text not null,
  ends_local text not null,
  night date not null,
  tonight_from timestamptz not null,
  -- Copied from the venue by the triggers below, so that the feed filters on one table.
  city_key text not null,
  lat double precision not null,
  lng double precision not null,
  currency_digits integer not null,
  search_name text not null,
  waitlist_enabled boolean not null default true,
  last_call_at timestamptz,
  orders_paused boolean not null default false,
  -- Entry price at the door. Null means the current price of the cheapest Cover pass type.
  door_price integer check (door_price >= 0)
);
create index on events (venue_id, night);
create index on events (venue_id, ends_at);
create index on events (ends_at) where status = 'published';
create index on events (starts_at, id) where status = 'published';
create index on events (city_key, starts_at, id) where status = 'published';
create index on events (lat, lng, starts_at) where status = 'published';

create function copy_venue_to_event() returns trigger language plpgsql as $$
begin
  select normalize_name(city), lat, lng, currency_digits, normalize_name(new.title || ' ' || name)
  into new.city_key, new.lat, new.lng, new.currency_digits, new.search_name
  from venues where id = new.venue_id;
  return new;
end $$;

create trigger copy_venue before insert or update of title on events
  for each row execute function copy_venue_to_event();

create function refresh_venue_events() returns trigger language plpgsql as $$
begin
  update events set title = title where venue_id = new.id and status in ('draft', 'published');
  return null;
end $$;

create trigger refresh_events after update of name, city, lat, lng, currency_digits on venues
  for each row execute function refresh_venue_events();

create table pass_types (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  event_id uuid not null references events,
  kind text not null check (kind in ('cover', 'bypass', 'vip', 'girls_night')),
  base_price integer not null check (base_price >= 0),
  stock integer not null,
  sold integer not null default 0,
  dynamic boolean not null,
  max_price integer check (max_price >= base_price and max_price % 50 = 0),
  comp_drinks integer not null check (comp_drinks >= 0),
  check (sold between 0 and stock)
) with (fillfactor = 70);
create index on pass_types (event_id);

-- A shortage raises an error, so that a COMMIT sent in the same round trip rolls back.
create function take_stock(pass_type_id uuid, quantity integer) returns void language plpgsql as $$
begin
  update pass_types set sold = sold + quantity where id = pass_type_id and sold + quantity <= stock;
  if not found then
    raise no_data_found using message = format('pass type %s has too little stock', pass_type_id);
  end if;
end $$;

-- One row per event. Its row lock serializes that event's admissions.
create table door_counts (
  event_id uuid primary key references events,
  inside integer not null default 0 check (inside >= 0)
) with (fillfactor = 70);

-- Guests who asked to be told when a sold-out pass type has stock again.
create table stock_alerts (
  pass_type_id uuid not null references pass_types on delete cascade,
  user_id uuid not null references users,
  primary key (pass_type_id, user_id)
);
