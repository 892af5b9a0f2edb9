create table quotes (
  id uuid primary key default gen_random_uuid(),
  product text not null,
  -- The guest, or the staff member for a sale at the register or door.
  user_id uuid not null references users,
  -- No foreign keys on venue_id and event_id: each would share-lock a busy row on every sale.
  venue_id uuid not null,
  event_id uuid not null,
  -- The id of the order, booking or first pass that this quote buys.
  ref_id uuid not null,
  tender text not null check (tender in ('card', 'cash')),
  basket jsonb not null,
  lines jsonb not null,
  fees bigint not null check (fees >= 0),
  tip bigint not null check (tip >= 0),
  credit bigint not null check (credit >= 0),
  total bigint not null check (total >= tip),
  currency text not null,
  expires_at timestamptz not null
);

create sequence receipt_numbers start 1001;

create table payments (
  id uuid primary key default gen_random_uuid(),
  quote_id uuid not null unique references quotes,
  venue_id uuid not null,
  event_id uuid not null,
  -- The payer; null for a sale at the register or door, which has staff_id instead.
  user_id uuid references users,
  staff_id uuid references users,
  ref_type text not null check (ref_type in ('pass', 'order', 'table')),
  ref_id uuid not null,
  channel text not null check (channel in ('app', 'pos', 'door')),
  tender text not null check (tender in ('card', 'cash')),
  -- Money charged. It includes fees, tip and tax, and excludes table credit.
  amount bigint not null check (amount >= 0),
  fees bigint not null,
  tip bigint not null,
  tax bigint not null,
  credit bigint not null,
  refunded_amount bigint not null default 0 check (refunded_amount between 0 and amount),
  currency text not null,
  payout_account_id text,
  product_ref text unique,
  provider_ref text unique,
  status text not null default 'pending' check (status in ('pending', 'succeeded', 'failed', 'refunded')),
  -- Set when the charge was refunded in full instead of being fulfilled.
  rejection_message text,
  receipt jsonb not null,
  receipt_number bigint,
  created_at timestamptz not null,
  looked_up_at timestamptz,
  settled_at timestamptz,
  check ((settled_at is not null) = (status in ('succeeded', 'refunded'))),
  check ((settled_at is not null) = (receipt_number is not null))
);
create index on payments (created_at) where status = 'pending';
create index on payments (event_id) where settled_at is not null;
-- No index starts with receipt_number: the planner would page through every venue's sales with it.
create unique index on payments (venue_id, receipt_number desc) where settled_at is not null;
create index on payments (user_id, receipt_number desc) where settled_at is not null;

create function reject_receipt_update() returns trigger language plpgsql as $$
begin
  raise exception 'receipt % is immutable', old.receipt_number;
end $$;

create trigger receipt_is_immutable
  before update of receipt, receipt_number, amount, fees, tip, tax, credit, currency on payments
  for each row when (old.receipt_number is not null) execute function reject_receipt_update();

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null references payments,
  venue_id uuid not null references venues,
  event_id uuid not null references events,
  -- The pass, booking or order that was refunded. Each is refunded once per payment.
  ref_id uuid not null,
  -- fees, tip and tax are the parts of amount that reverse the payment's same columns.
  amount bigint not null check (amount > 0),
  fees bigint not null,
  tip bigint not null,
  tax bigint not null,
  reason text not null,
  actor_id uuid references users,
  status text not null check (status in ('pending', 'succeeded')),
  failure_count integer not null default 0,
  last_error text,
  created_at timestamptz not null,
  completed_at timestamptz,
  unique (payment_id, ref_id)
);
create index on refunds (event_id);
create index on refunds (venue_id) where status = 'pending';

-- Every movement of money: sales are positive, refunds negative. All reports and exports read this.
create view ledger_entries as
select entry.*, entry.amount - entry.tip as revenue, p.id as payment_id, p.event_id, p.receipt_number,
  p.tender, p.staff_id,
  case
    when p.channel = 'door' then 'door' when p.ref_type = 'pass' then 'passes'
    when p.ref_type = 'table' then 'tables' else 'bar'
  end as category
from payments p, lateral (
  select false as is_refund, p.amount, p.fees, p.tip, p.tax, p.settled_at as created_at, null as reason
  union all
  select true, -r.amount, -r.fees, -r.tip, -r.tax, r.created_at, r.reason
  from refunds r where p.refunded_amount > 0 and r.payment_id = p.id
) entry
where p.settled_at is not null;
