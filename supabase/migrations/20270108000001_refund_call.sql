-- Gives an install back a call that failed. The total keeps it, since the vendor may still charge for it.
create function public.refund_call(call_scope text, install_hash text)
returns void
language sql
set search_path = ''
as $$
  update public.call_counters
  set calls = calls - 1
  where scope = call_scope and subject = install_hash and calls > 0;
$$;

revoke all on function public.refund_call from public, anon, authenticated;
grant execute on function public.refund_call to service_role;

-- The functions wait 4 s for the database. Without this, a count held up by a lock would go through after they gave up.
alter function public.count_call set lock_timeout = '2s';
