-- Runs as one transaction; the lock serializes servers that start together.
select pg_advisory_xact_lock(hashtext('dev schema'), 0);
create schema if not exists dev;

create table if not exists dev.state (
  singleton boolean primary key default true check (singleton),
  value jsonb not null default '{}'
);
insert into dev.state default values on conflict do nothing;

create table if not exists dev.mail (
  id bigint generated always as identity primary key,
  recipient text not null,
  subject text not null,
  text text not null,
  unique (recipient, id)
);

create table if not exists dev.pushes (
  id bigint generated always as identity primary key,
  token text not null,
  title text not null,
  body text not null,
  path text
);

-- A row is a prepared checkout; it is a charge once it has a provider_ref.
create table if not exists dev.charges (
  product_ref text primary key,
  quote_id text not null unique,
  amount bigint not null,
  currency text not null,
  payout_account_id text,
  description text not null,
  provider_ref text unique,
  refunded bigint not null default 0 check (refunded <= amount)
);

create table if not exists dev.refunds (
  idempotency_key text primary key,
  provider_ref text not null references dev.charges (provider_ref),
  amount bigint not null check (amount > 0)
);
