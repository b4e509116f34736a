export const administratorsSql = `
create table administrator (
  email text primary key,
  created_at timestamptz not null default now()
);

create table admin_session (
  like auth_session including all,
  foreign key (user_id) references auth_user on delete cascade
);

create table admin_verification (like auth_verification including all);

-- "P-148 203" and "p148203" are the same license.
create function normalize_license(license_number text) returns text
  language sql immutable
  as $$ select regexp_replace(upper(license_number), '[ ./#-]', '', 'g') $$;

create index on profile (state, normalize_license(license_number));
create index on profile (status, created_at);
`;
