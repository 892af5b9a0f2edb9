create extension if not exists unaccent;
create extension if not exists pg_trgm;

-- The form in which names are compared: no accents, case or punctuation. The ICU collation makes
-- lower() independent of the database's locale.
create function normalize_name(name text) returns text language sql immutable parallel safe
return regexp_replace(
  lower(unaccent('unaccent'::regdictionary, normalize(name, nfkc)) collate "und-x-icu"),
  '[[:punct:]]', '', 'g') collate "default";

-- Fixed-window counters for limits that must hold across server processes.
create table attempt_counters (
  key_hash bytea primary key,
  attempt_count integer not null,
  expires_at timestamptz not null
);
create index on attempt_counters (expires_at);

-- Required by @socket.io/postgres-adapter for payloads above the NOTIFY size limit.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
