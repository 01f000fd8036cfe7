-- The lists of screens and actions live in the wire contract, so adding one needs no migration.
create table public.usage_events (
  id bigint generated always as identity primary key,
  received_at timestamptz not null default now(),
  install_id uuid not null,
  screen text not null,
  action text not null
);

alter table public.usage_events enable row level security;
revoke all on public.usage_events from public, anon, authenticated;
revoke all on sequence public.usage_events_id_seq from public, anon, authenticated;
grant select, insert, delete on public.usage_events to service_role;
