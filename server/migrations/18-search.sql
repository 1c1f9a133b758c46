create extension if not exists pg_trgm;
create extension if not exists btree_gin;

-- Labels gain tags, and a transfer's note moves to the words that only its writer can search.
create temporary table relabelled on commit drop as
select *, hashtextextended(concat(words, '/', private_words, '/', tags), 0) >> 12 as label
from (
  select transactions.id, transactions.account_id, transactions.user_id, transactions.type,
    labels.label is not null as searchable,
    case
      when rail = 'rewards' then ''
      when transfers.id is null then words
      else split_part(words, ' ', 1)
    end as words,
    case
      when transfers.id is null then ''
      else split_part(words, ' ', 2) || ' ' || private_words
    end as private_words,
    array_remove(array[
      'user:' || transactions.user_id,
      'type:' || transactions.type,
      'rail:' || rail,
      case when transactions.state in ('declined', 'held') then 'state:' || transactions.state end,
      case when rail = 'rewards' then 'month:' || right(counterparty, 2) end,
      'recipient:' || recipient_id || ':' || split_part(words, ' ', 1),
      'institution:' || coalesce(
        recipient ->> 'walletProvider', recipient ->> 'bankCode', left(recipient ->> 'clabe', 3)
      )
    ], null) as tags
  from transactions
  left join labels using (account_id, label)
  left join transfers on transfers.id = ref_id
) as described;

drop function search_keys cascade;
truncate labels;
-- Facts about a row that the app puts into words, such as `rail:ach`. Search finds them by those words.
alter table labels add tags text[] not null;

insert into labels (account_id, label, user_id, type, words, private_words, tags)
select distinct account_id, label, user_id, type, words, private_words, tags from relabelled where searchable;

-- New labels wait in a list that every search reads whole, so the list is kept short.
create index on labels using gin (account_id, words gin_trgm_ops, private_words gin_trgm_ops, tags)
  with (gin_pending_list_limit = 256);

alter table transactions add reference text collate "C";

alter table transactions disable trigger posted_is_final;
update transactions set
  label = relabelled.label,
  -- The same as `referenceOf` in the server's source.
  reference = (
    select overlay(string_agg(
      substr('23456789BCDFGHJKMNPQRSTVWXZ', get_byte(sha256(ref_id::text::bytea), place) % 27 + 1, 1),
      '' order by place
    ) placing '-' from 5 for 0)
    from generate_series(0, 7) as place
  )
from relabelled where relabelled.id = transactions.id;
alter table transactions enable trigger posted_is_final;

alter table transactions alter reference set not null;
create index on transactions (reference);

-- Rows that follow from an earlier row, such as a refund, and so change how that row is shown.
create index on transactions (account_id, user_id, seq) where id <> ref_id and state = 'posted' and type <> 'fee';
