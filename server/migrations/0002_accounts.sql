-- A deleted account keeps its row, without personal fields, so that payments keep their references.
create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  name text,
  search_name text generated always as (normalize_name(name)) stored,
  phone text,
  dob date,
  password_hash text,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check (deleted_at is not null or num_nulls(email, name, dob) = 0),
  check (deleted_at is null or num_nonnulls(email, name, phone, dob, password_hash) = 0)
);
create index on users using gin (search_name gin_trgm_ops);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  -- Null until the mail job generates the code, so no job payload ever holds one.
  code_hash bytea,
  expires_at timestamptz not null
);
create index on sign_in_codes (email);
