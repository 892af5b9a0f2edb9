create table passes (
  id uuid primary key,
  -- No foreign keys on these three: each would share-lock a busy row on every sale.
  venue_id uuid not null,
  event_id uuid not null,
  -- Null for a door pass, which is outside sale stock.
  pass_type_id uuid,
  -- Copied from the event, so that a holder's current passes are found without reading their past ones.
  event_ends_at timestamptz not null,
  -- The current holder; null for a door pass that nobody has claimed.
  user_id uuid references users,
  payment_id uuid references payments,
  kind text not null check (kind in ('cover', 'bypass', 'vip', 'girls_night')),
  status text not null check (status in ('active', 'used', 'refunded', 'void')),
  -- price_paid and fee are totals over the purchase and its upgrade.
  price_paid integer not null check (price_paid >= 0),
  fee integer not null check (fee >= 0),
  upgrade_payment_id uuid references payments,
  -- The parts of price_paid + fee, and of fee, that upgrade_payment_id paid.
  upgrade_amount integer not null default 0 check (upgrade_amount between 0 and price_paid + fee),
  upgrade_fee integer not null default 0 check (upgrade_fee between 0 and fee),
  promoter_id uuid references memberships,
  commission_pct numeric(4, 2) not null,
  commission integer not null,
  qr_secret text not null,
  code text not null unique,
  comp_code text,
  comp_drinks integer not null,
  comps_remaining integer not null check (comps_remaining between 0 and comp_drinks),
  scanned_at timestamptz,
  scanned_by uuid references users,
  refused_full_at timestamptz,
  -- For a door pass: the waitlist entry, guestlist entry or door sale that admitted its holder.
  origin_id uuid,
  -- The secret of an unclaimed link that hands this pass over.
  transfer_code text,
  transfer_expires_at timestamptz,
  was_claimed boolean not null default false,
  created_at timestamptz not null,
  check (status <> 'used' or scanned_at is not null),
  check (status <> 'active' or scanned_at is null)
) with (fillfactor = 85);
create unique index passes_comp_code_key on passes (comp_code) where comp_code is not null;
create index on passes (event_id);
create index on passes (user_id, event_id);
create index on passes (user_id, event_ends_at);
create index on passes (user_id) where was_claimed or origin_id is not null;
create index on passes (payment_id);
create index on passes (promoter_id, event_id) where promoter_id is not null;
create index on passes (origin_id) where origin_id is not null;
create unique index on passes (transfer_code) where transfer_code is not null;

create function copy_event_end_to_passes() returns trigger language plpgsql as $$
begin
  update passes set event_ends_at = new.ends_at where event_id = new.id;
  return null;
end $$;

create trigger copy_end_to_passes after update of ends_at on events
  for each row when (new.ends_at <> old.ends_at) execute function copy_event_end_to_passes();
