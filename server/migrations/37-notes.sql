-- A private note on a payment. `payment_id` is the `ref_id` of the payment's transactions.
create table notes (
  payment_id uuid not null,
  user_id uuid not null references users,
  note text not null,
  -- The note as search reads it.
  note_words text not null,
  primary key (payment_id, user_id)
);
create index on notes using gin (user_id, note_words gin_trgm_ops);

-- A transfer's note was the first of its label's private words.
insert into notes
select transfers.id, transfers.user_id, note, coalesce(split_part(private_words, ' ', 1), '')
from transfers join transactions using (id, account_id) left join labels using (account_id, label)
where note <> '';
update labels set private_words = regexp_replace(private_words, '^\S+', '') where private_words ~ '^\S';
alter table transfers drop note;

-- A person's own name for someone who pays into the account.
create table payer_names (
  user_id uuid not null references users,
  -- The sender as their deposits name them, in small letters.
  sender text not null,
  name text not null,
  primary key (user_id, sender)
);


-- Counts changes to a person's notes and payers' names, so that their app reloads old pages of Activity.
alter table users add notes_revision integer not null default 0;
