alter table purchases
  -- What the purchase amounted to after each change, oldest first.
  add timeline json not null default '[]',
  -- What support has paid back for it.
  add credited_cents bigint not null default 0;
create unique index on purchases (id);
alter table transfers add credited_cents bigint not null default 0;

-- Rebuild each purchase's timeline from its postings.
with moves as (
  select ref_id, entries.posting_id, min(posted_at) as at, -sum(entries.amount_cents) as charged,
    coalesce(sum(entries.amount_cents) filter (where type = 'reversal'), 0) as given_back
  from entries join transactions on transactions.id = transaction_id
  where rail = 'card' group by 1, 2
), steps as (
  select ref_id, posting_id, at,
    sum(charged) over so_far as charged,
    sum(coalesce(hold.amount_cents, 0)) over so_far as held,
    sum(greatest(given_back + least(hold.amount_cents, 0), 0)) over so_far as refunded
  from moves left join (select * from entries where book = 'card_holds') as hold using (posting_id)
  window so_far as (partition by ref_id order by posting_id)
)
update purchases set timeline = rebuilt.timeline
from (
  select ref_id, json_agg(json_build_object(
    'at', to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'heldCents', held, 'clearedCents', charged - held + refunded, 'refundedCents', refunded
  ) order by posting_id) as timeline
  from steps group by 1
) as rebuilt
where ref_id = id;

-- A purchase's row used to follow its hold past the end of the month, while the statement did not.
-- Give each row the amount that its statement shows, and each later change a row of its own.
create temporary table late_changes on commit drop as
select gen_random_uuid() as id, entries.seq, transaction_id, entries.posting_id, posted_at, entries.amount_cents
from entries
join transactions on transactions.id = transaction_id
join accounts on accounts.id = entries.account_id
join (select transaction_id, min(seq) as first_seq from entries group by 1) as firsts using (transaction_id)
left join pg_timezone_names as zone on zone.name = time_zone
where type = 'card' and entries.amount_cents <> 0
  and entries.seq > first_seq
  and date_trunc('month', posted_at at time zone coalesce(zone.name, 'UTC'))
    > date_trunc('month', occurred_at at time zone coalesce(zone.name, 'UTC'));

insert into transactions (
  id, account_id, user_id, type, amount_cents, counterparty, label, rail, ref_id, state, posting_id, occurred_at
)
select change.id, account_id, user_id, type, change.amount_cents, counterparty, label, rail, ref_id,
  'posted', change.posting_id, posted_at
from late_changes as change join transactions on transactions.id = transaction_id
order by change.seq;

alter table transactions disable trigger posted_is_final;
update transactions set
  amount_cents = transactions.amount_cents - later.cents,
  original_minor = hold.original_minor
from (select transaction_id, sum(amount_cents) as cents from late_changes group by 1) as later
left join entries as hold on hold.transaction_id = later.transaction_id and hold.original_minor is not null
where id = later.transaction_id;
alter table transactions enable trigger posted_is_final;

-- No entry's amount or date changes: only which row shows it.
alter table entries disable trigger append_only;
update entries set transaction_id = change.id from late_changes as change where change.seq = entries.seq;
alter table entries enable trigger append_only;
alter table entries drop original_minor;

-- A credit from support now frees the limit that its purchase or transfer had used.
update purchases set credited_cents = credited.cents
from (select ref_id, sum(credit_cents) as cents from cases group by 1) as credited where ref_id = id;
update transfers set credited_cents = credited.cents
from (select ref_id, sum(credit_cents) as cents from cases group by 1) as credited where ref_id = id;

with freed as (
  select purchases.id, membership_id, month,
    least(credited_cents, held_cents + cleared_cents - refunded_cents) as cents
  from purchases join cards on cards.id = card_id
  union all
  select id, membership_id, month, credited_cents from transfers where state = 'completed'
), posted as (
  insert into postings (key, posted_at, membership_id, month, spent_cents)
  select 'credited:' || id, (select max(answered_at) from cases where ref_id = freed.id),
    membership_id, month, -cents
  from freed where cents > 0
  returning membership_id, month, spent_cents
)
update member_months set spent_cents = member_months.spent_cents + total.cents
from (select membership_id, month, sum(spent_cents) as cents from posted group by 1, 2) as total
where (total.membership_id, total.month) = (member_months.membership_id, member_months.month);
