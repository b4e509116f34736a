export const marketReportSql = `
-- A copy of the style's make, kept by triggers. Through a join, a page of a rare make's newest sales
-- would scan most of the table.
alter table auction_sale add make text collate "C";
update auction_sale set make = style.make from vehicle_style style where style.number = style_number;

create function set_sale_make() returns trigger language plpgsql as $$
begin
  select make into new.make from vehicle_style where number = new.style_number;
  return new;
end $$;

create trigger set_sale_make before insert or update of style_number on auction_sale
for each row execute function set_sale_make();

create function propagate_style_make() returns trigger language plpgsql as $$
begin
  update auction_sale set make = new.make where style_number = new.number;
  return null;
end $$;

create trigger propagate_style_make after update of make on vehicle_style
for each row when (old.make <> new.make) execute function propagate_style_make();

-- Pages are ordered by date and id. Leaving the id out lets PostgreSQL deduplicate the entries, at
-- the cost of sorting one day's matches.
create index on auction_sale (sale_date);
create index on auction_sale (make, sale_date);
create index on auction_sale (auction_id, sale_date, make);

-- Covers a page's ids and a summary, because one model's sales are scattered over the whole table.
create index on auction_sale (style_number, sale_date, id) include (mileage, price);
create index on vehicle_style (year, make, model);
`;
