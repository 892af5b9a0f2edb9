create table activity_log (
  id bigint generated always as identity primary key,
  venue_id uuid not null references venues,
  event_id uuid references events,
  actor_id uuid not null references users,
  -- People are referenced, never named in the summary, so deleting an account removes the name.
  subject_id uuid references users,
  action text not null,
  summary text not null,
  created_at timestamptz not null
);
create index on activity_log (venue_id, id desc);
