create table menu_items (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  name text not null,
  category text not null,
  description text not null default '',
  price integer not null check (price >= 0),
  alcohol boolean not null,
  booth_only boolean not null default false,
  in_stock boolean not null default true,
  -- [{ name, options: [{ name, priceDelta }] }]. An order takes one option of each choice.
  choices jsonb not null default '[]',
  -- The row is kept so that a basket which still holds the item can be told its name.
  deleted_at timestamptz
);
create index on menu_items (venue_id);

create table orders (
  id uuid primary key,
  venue_id uuid not null,
  event_id uuid not null,
  -- Null for a register sale.
  user_id uuid references users,
  payment_id uuid not null unique references payments,
  -- The used pass that entitled the guest to order.
  pass_id uuid references passes,
  table_booking_id uuid references bookings,
  channel text not null check (channel in ('app', 'pos')),
  destination text not null check (destination in ('bar', 'booth')),
  status text not null check (status in ('placed', 'accepted', 'ready', 'picked_up', 'cancelled', 'refunded')),
  -- [{ menuItemId, name, options, qty, unitPrice }], as sold.
  items jsonb not null,
  note text,
  subtotal bigint not null,
  tip bigint not null,
  credit bigint not null check (credit between 0 and subtotal),
  total bigint not null check (total = subtotal + tip),
  pickup_code text not null,
  created_at timestamptz not null,
  ready_at timestamptz,
  cancel_reason text,
  unique (event_id, pickup_code)
);
create index on orders (event_id, created_at) where status in ('placed', 'accepted', 'ready');
create index on orders (user_id, created_at desc);
create index on orders (pass_id) where pass_id is not null;
create index on orders (table_booking_id) where table_booking_id is not null;
create index on orders (event_id, ready_at) where ready_at is not null;
create index on orders (event_id, created_at desc) where channel = 'pos';
create index on orders (venue_id, pickup_code);
-- Finds the order notes to erase when an account is deleted.
create index on quotes (user_id) where basket ? 'note';
