-- Null once the partner has deleted the customer. The statement is then read only if money moves.
alter table cash_statements alter tried_at drop not null;
