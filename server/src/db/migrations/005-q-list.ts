export const qListSql = `
-- content is JSON as text, because jsonb refuses the NUL and the lone surrogate that a pasted
-- note may hold. A deleted item keeps its row, with null content, for other devices to read.
create table q_list_item (
  user_id text not null references auth_user on delete cascade,
  id uuid not null,
  revision bigint not null,
  content_length integer not null generated always as (coalesce(length(content), 0)) stored,
  content text,
  primary key (user_id, id)
);
create unique index on q_list_item (user_id, revision);

create table q_list_media (
  user_id text not null,
  id uuid not null,
  item_id uuid not null,
  state text not null check (state in ('reserved', 'uploaded', 'deleted')),
  total_bytes integer not null,
  reserved_at timestamptz not null,
  details jsonb not null,
  primary key (user_id, id),
  foreign key (user_id, item_id) references q_list_item on delete cascade
);
create index on q_list_media (user_id, item_id);
`;
