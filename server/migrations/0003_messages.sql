create table device_tokens (
  id uuid primary key default gen_random_uuid(),
  token text not null unique,
  user_id uuid not null references users,
  -- Signing out ends pushes to that device.
  session_hash bytea not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android', 'web'))
);
create index on device_tokens (user_id);
create index on device_tokens (session_hash);

create table messages (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  title text not null,
  body text not null,
  -- The app route that the message opens.
  path text,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on messages (user_id, sequence_number desc);
create index on messages (user_id) where read_at is null;
