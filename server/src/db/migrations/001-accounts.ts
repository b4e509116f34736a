export const accountsSql = `
create table auth_user (
  id text primary key,
  name text not null,
  email text not null unique,
  email_verified boolean not null,
  image text,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now()
);

create table auth_session (
  id text primary key,
  user_id text not null references auth_user on delete cascade,
  token text not null unique,
  expires_at timestamptz not null,
  ip_address text,
  user_agent text,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null
);
create index on auth_session (user_id);

-- Better Auth requires this table. Sign-in by mailed code leaves it empty.
create table auth_account (
  id text primary key,
  user_id text not null references auth_user on delete cascade,
  account_id text not null,
  provider_id text not null,
  access_token text,
  refresh_token text,
  id_token text,
  access_token_expires_at timestamptz,
  refresh_token_expires_at timestamptz,
  scope text,
  password text,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null
);
create index on auth_account (user_id);

create table auth_verification (
  id text primary key,
  identifier text not null,
  value text not null,
  expires_at timestamptz not null,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now()
);
create index on auth_verification (identifier);

-- The columns that rate-limiter-flexible expects.
create table rate_limit (
  key text primary key,
  points integer not null default 0,
  expire bigint
);

create table profile (
  id uuid primary key default gen_random_uuid(),
  auth_user_id text not null unique references auth_user on delete cascade,
  full_name text not null,
  dealership_name text not null,
  license_number text not null,
  state char(2) not null,
  role text not null,
  status text not null default 'pending'
    check (status in ('pending', 'approved', 'rejected', 'suspended')),
  reject_reason text,
  created_at timestamptz not null default now()
);

create table audit_event (
  id integer primary key generated always as identity,
  actor text not null,
  action text not null,
  summary text not null,
  created_at timestamptz not null default now()
);
`;
