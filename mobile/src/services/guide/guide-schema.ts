/**
 * A content row's key is its part's id, shifted left by this, plus the row's index in the part. The
 * rows of a part are therefore appended and deleted as one range, with no further index.
 */
export const PART_ID_SHIFT = 20;

export const CONTENT_TABLES = ['style', 'vin_group', 'document', 'block'];

const CREATE_TABLES = `
create table guide_state (id integer primary key check (id = 1), content text not null);

-- Readers see only active parts. The others are downloads for the next version.
create table part (
  id integer primary key,
  hash text not null unique,
  kind text not null,
  date text,
  byte_count integer not null,
  is_active integer not null default 0
);

create table style (
  key integer primary key,
  number integer not null,
  id text not null,
  year integer not null,
  make text not null,
  model text not null,
  is_retired integer not null,
  details text not null
);
create index style_by_number on style (number);
create index style_by_id on style (id);
create index style_by_model on style (year, make, model);

create table vin_group (key integer primary key, index_key text not null, rule_indexes text not null);
create index vin_group_by_index_key on vin_group (index_key);

-- JSON: a part's VIN rules, one a row, or else its options or its rows.
create table document (key integer primary key, content text not null);
create table block (key integer primary key, bytes blob not null);

create table value_page (
  page_index integer primary key,
  figures blob not null,
  listing_days blob not null
);

create trigger delete_part_content after delete on part begin
  delete from style where key >= old.id << 20 and key < (old.id + 1) << 20;
  delete from vin_group where key >= old.id << 20 and key < (old.id + 1) << 20;
  delete from document where key >= old.id << 20 and key < (old.id + 1) << 20;
  delete from block where key >= old.id << 20 and key < (old.id + 1) << 20;
end;
`;

export const GUIDE_MIGRATIONS: readonly string[] = [CREATE_TABLES];
