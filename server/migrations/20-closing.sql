alter table deletion_requests
  add purge_at timestamptz,
  -- The balance of the closed account when its owner was last mailed about it.
  add announced_cents bigint not null default 0;

update deletion_requests set purge_at = due_at where state = 'done';

-- Whatever moves money in a closed account, its deletion request falls due, and the owner is mailed.
create function wake_deletion_request() returns trigger language plpgsql as $$
begin
  update deletion_requests set due_at = new.last_posted_at
  where user_id = new.owner_id and due_at is not null;
  return null;
end $$;

create trigger money_after_closing after update of balance_cents on accounts
  for each row when (new.status = 'closed') execute function wake_deletion_request();

-- An account now earns until it is closed. A closing payout may have paid days that the daily
-- accrual has yet to reach, and this is the last of them.
alter table accounts add rewards_paid_through date;

update accounts
set rewards_paid_through = (select max(date) from reward_accruals where account_id = accounts.id)
where owner_id in (select user_id from deletion_requests);

-- A closing payout that was cancelled, failed or came back withdraws its request.
delete from deletion_requests using accounts
where owner_id = deletion_requests.user_id and state = 'requested' and balance_cents > 0 and (
  select transfers.state in ('cancelled', 'failed', 'returned')
  from transfers join quotes on quotes.id = quote_id
  where transfers.user_id = owner_id and closing order by transfers.created_at desc limit 1
);
