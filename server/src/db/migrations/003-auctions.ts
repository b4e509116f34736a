export const auctionsSql = `
create table auction_sale (
  id text collate "C" primary key,
  auction_id text collate "C" not null,
  auction_name text not null,
  sale_date date not null,
  style_number integer not null,
  vin text collate "C",
  mileage integer not null,
  condition_grade double precision not null,
  price integer not null,
  publication_id integer not null
);
`;
