alter table entries
  add foreign key (posting_id) references postings,
  add foreign key (account_id) references accounts;
alter table transactions add foreign key (posting_id) references postings;
alter table reward_accruals add foreign key (account_id) references accounts;
