create table memberships (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  venue_id uuid not null references venues,
  role text not null check (role in ('manager', 'door', 'bar', 'promoter')),
  commission_pct numeric(4, 2) not null default 0 check (commission_pct between 0 and 50),
  active boolean not null default true,
  unique (user_id, venue_id, role)
);
create index on memberships (venue_id);

create table invites (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  code text not null unique,
  role text not null check (role in ('manager', 'door', 'bar', 'promoter')),
  commission_pct numeric(4, 2) not null check (commission_pct between 0 and 50),
  created_by uuid not null references users,
  expires_at timestamptz not null
);
create index on invites (venue_id);
