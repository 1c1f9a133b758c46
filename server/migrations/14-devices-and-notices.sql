-- Documents are written in the language of the device that asks for them.
alter table sessions add language text, add locale text;

-- Set only when the session that added the recipient had never given the PIN.
alter table recipients add added_by_session uuid, add added_on_device text;

-- The answers from onboarding that we may keep, so that a rejected person need not type them again.
alter table users add application jsonb;

-- A topic is muted when all of its channels are off. Its notices arrive as read.
alter table users add muted_topics text[] not null default '{}';
alter table notifications add muted boolean not null default false;
create index on notifications (user_id, id) where not muted;

update users set muted_topics = array(
  select topic from unnest('{money,transfers,purchases,family,identity}'::text[]) as topic
  where notice_choices ->> (topic || '.push') = 'false'
    and not coalesce((notice_choices ->> (topic || '.email'))::boolean, topic <> 'purchases')
) where notice_choices <> '{}';

-- Set once an open transfer has taken longer than we said it would.
alter table transfers add delayed boolean not null default false;

-- An unused quote is for the recipient exactly as they were shown, names included.
alter table quotes add recipient_version text;
