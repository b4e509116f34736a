export const guideSql = `
create table publication (
  id integer primary key generated always as identity,
  kind text not null,
  file_name text not null,
  is_built_in boolean not null,
  summary text not null,
  row_count integer not null,
  published_by text not null,
  published_at timestamptz not null default now(),
  rolled_back_by text,
  rolled_back_at timestamptz
);

-- The rows of each staged import are in a table of their own, staged_rows_<id>.
create table staged_import (
  id integer primary key generated always as identity,
  is_built_in boolean not null,
  revision integer,
  preview jsonb,
  created_at timestamptz not null default now()
);

-- The rows that a publication changed or deleted, as they were before it.
create table replaced_row (
  publication_id integer not null,
  content jsonb not null
);
create index on replaced_row (publication_id);

-- A style is retired, never deleted, and imports resolve each style id themselves. The columns that
-- hold a style number therefore have no foreign key, which would triple the time of a bulk import.
create table vehicle_style (
  number integer primary key,
  id text collate "C" not null unique,
  year integer not null,
  make text not null,
  model text not null,
  series text not null,
  body_style text not null,
  drive text not null,
  engine text not null,
  class text not null check (class in ('car', 'truck', 'suv')),
  series_rank integer not null,
  msrp integer,
  base_mileage integer,
  is_provisional boolean not null,
  is_retired boolean not null,
  is_built_in boolean not null,
  publication_id integer not null
);

create table vin_pattern (
  key text collate "C" primary key,
  style_numbers integer[] not null,
  publication_id integer not null
);

create table mileage_rule (
  style_number integer primary key,
  cents_per_mile_below integer not null,
  cents_per_mile_above integer not null,
  cap_percent double precision not null,
  publication_id integer not null
);

create table option_adjustment (
  style_number integer not null,
  code text collate "C" not null,
  label text not null,
  amount integer not null,
  included_standard boolean not null,
  publication_id integer not null,
  primary key (style_number, code)
);

create table region_adjustment (
  state text not null,
  class text not null,
  percent double precision not null,
  publication_id integer not null,
  primary key (state, class)
);

-- One revision of one published day. "parts" names the sync parts that hold its changes from the
-- day before, and "listing" flags the styles that its files listed.
create table value_day (
  value_date date not null,
  publication_id integer not null references publication,
  replaced_by integer references publication,
  listing bytea not null,
  parts jsonb not null,
  primary key (value_date, publication_id)
);
create unique index on value_day (value_date) where replaced_by is null;

create table sync_part (
  hash text primary key,
  gzip_content bytea not null
);
alter table sync_part alter gzip_content set storage external;

create table guide_version (
  data_version text primary key,
  manifest jsonb not null,
  superseded_at timestamptz
);
create unique index on guide_version ((true)) where superseded_at is null;
`;
