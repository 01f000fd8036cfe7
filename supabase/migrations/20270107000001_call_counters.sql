-- Daily limits are counted here because the instances of a function share no memory.
create table public.call_counters (
  scope text not null,
  window_end timestamptz not null,
  -- The hash of one install's id, or 'all' for the scope's total.
  subject text not null check (subject = 'all' or subject ~ '^[0-9a-f]{64}$'),
  calls integer not null,
  primary key (scope, window_end, subject)
);

alter table public.call_counters enable row level security;
revoke all on public.call_counters from public, anon, authenticated;
grant select, insert, update, delete on public.call_counters to service_role;

-- Counts one call and returns 0, or counts nothing and returns the seconds until the limits reset at midnight UTC.
create function public.count_call(call_scope text, install_hash text, install_limit integer, total_limit integer)
returns integer
language plpgsql
set search_path = ''
as $$
declare
  called_at timestamptz;
  resets_at timestamptz;
  install_calls integer;
  total_calls integer;
begin
  -- Calls in a scope take turns, so both counters are checked and raised as one step.
  perform pg_advisory_xact_lock(hashtext('call_counters'), hashtext(call_scope));

  -- Read after the wait for the lock, which can cross midnight.
  called_at := clock_timestamp();
  resets_at := date_trunc('day', called_at, 'UTC') + interval '24 hours';

  delete from public.call_counters where scope = call_scope and window_end <= called_at;

  select
    coalesce(max(calls) filter (where subject = install_hash), 0),
    coalesce(max(calls) filter (where subject = 'all'), 0)
  into install_calls, total_calls
  from public.call_counters
  where scope = call_scope and window_end = resets_at and subject in (install_hash, 'all');

  if install_calls >= install_limit or total_calls >= total_limit then
    return ceil(extract(epoch from resets_at - called_at));
  end if;

  insert into public.call_counters as counter (scope, window_end, subject, calls)
  values (call_scope, resets_at, install_hash, 1), (call_scope, resets_at, 'all', 1)
  on conflict (scope, window_end, subject) do update set calls = counter.calls + 1;

  return 0;
end;
$$;

revoke all on function public.count_call from public, anon, authenticated;
grant execute on function public.count_call to service_role;
