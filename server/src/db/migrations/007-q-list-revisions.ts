export const qListRevisionsSql = `
-- Every revision ever allocated. One that a device holds and this table lacks was lost in a restore.
create table q_list_revision (
  user_id text not null references auth_user on delete cascade,
  revision bigint not null,
  primary key (user_id, revision)
);
insert into q_list_revision select user_id, revision from q_list_item;
`;
