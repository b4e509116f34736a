import { type CalendarDate, formatCalendarDate } from '@laneworth/core/calendar';
import { createWeightedSampler, type WeightedSampler } from '../lib/random';

export interface Auction {
  id: string;
  name: string;
  weekday: string;
  /** Relative share of its weekday's sales. */
  weight: number;
}

/** Each weekday's cities, the largest auction first. */
// prettier-ignore
const CITIES_BY_WEEKDAY = {
  Monday: [
    'Charlotte', 'San Antonio', 'Columbus', 'Sacramento', 'Milwaukee', 'Hartford', 'Tulsa', 'Omaha',
    'Knoxville', 'El Paso', 'Akron', 'Spokane', 'Lansing', 'Mobile', 'Reno', 'Peoria', 'Savannah',
    'Roanoke', 'Fargo', 'Amarillo', 'Erie', 'Topeka', 'Bangor', 'Casper', 'Yuma',
  ],
  Tuesday: [
    'Orlando', 'Riverside', 'Houston', 'Philadelphia', 'Baltimore', 'St. Louis', 'Boston',
    'Nashville', 'Portland', 'Cleveland', 'Raleigh', 'Birmingham', 'Tucson', 'Grand Rapids',
    'Little Rock', 'Syracuse', 'Wichita', 'Pensacola', 'Fort Wayne', 'Lubbock', 'Eugene',
    'Green Bay', 'Macon', 'Billings', 'Dover',
  ],
  Wednesday: [
    'Dallas', 'Newark', 'Los Angeles', 'Denver', 'Seattle', 'Kansas City', 'Minneapolis', 'Miami',
    'Pittsburgh', 'Indianapolis', 'San Diego', 'New Orleans', 'Richmond', 'Buffalo', 'Albuquerque',
    'Greenville', 'Boise', 'Des Moines', 'Chattanooga', 'Honolulu', 'Shreveport', 'Manchester',
    'Sioux Falls', 'Evansville', 'Burlington',
  ],
  Thursday: [
    'Atlanta', 'Chicago', 'Phoenix', 'Detroit', 'Tampa', 'Fort Worth', 'Oakland', 'Cincinnati',
    'Salt Lake City', 'Jacksonville', 'Memphis', 'Louisville', 'Albany', 'Fresno', 'Norfolk',
    'Baton Rouge', 'Madison', 'Jackson', 'Toledo', 'Corpus Christi', 'Huntsville', 'Lincoln',
    'Scranton', 'Anchorage', 'Duluth',
  ],
  Friday: [
    'Lancaster', 'Las Vegas', 'Austin', 'Fort Lauderdale', 'Oklahoma City', 'San Jose', 'Providence',
    'Rochester', 'Greensboro', 'Dayton', 'Colorado Springs', 'Charleston', 'Lexington', 'Tacoma',
    'Bakersfield', 'McAllen', 'Flint', 'Tallahassee', 'Rockford', 'Montgomery', 'Cedar Rapids',
    'South Bend', 'Huntington', 'Bismarck', 'Cheyenne',
  ],
  Saturday: [
    'Long Island', 'Fort Myers', 'Stockton', 'Allentown', 'Worcester', 'Augusta', 'Ogden',
    'Youngstown', 'Asheville', 'Waco', 'Kalamazoo', 'Gulfport', 'Davenport', 'Ocala', 'Tyler',
    'Medford', 'Joplin', 'Yakima', 'Pueblo', 'Rapid City', 'Missoula', 'Dothan',
  ],
  Sunday: [
    'Anaheim', 'Mesa', 'Sarasota', 'Modesto', 'Lakeland', 'New Haven', 'Durham', 'Oxnard',
    'Daytona Beach', 'Santa Rosa', 'Spartanburg', 'Myrtle Beach', 'Clarksville', 'Olympia', 'Utica',
    'Las Cruces', 'Redding', 'Bowling Green', 'Idaho Falls', 'Flagstaff', 'Santa Fe',
  ],
};

const AUCTIONS: readonly Auction[] = Object.entries(CITIES_BY_WEEKDAY).flatMap(
  ([weekday, cities]) =>
    cities.map((city, index) => ({
      id: `sample-${city.toLowerCase().replace(/\W+/g, '-')}`,
      name: `${city} Sample Auction`,
      weekday,
      weight: 1 / Math.sqrt(index + 1),
    })),
);

/** Samples the auctions that hold their sale on the weekday of `date`. */
export function createAuctionSampler(date: CalendarDate): WeightedSampler<Auction> {
  const weekday = formatCalendarDate(date, 'EEEE');
  const auctions = AUCTIONS.filter((auction) => auction.weekday === weekday);
  const weights = auctions.map(({ weight }) => weight);
  return createWeightedSampler(auctions, weights);
}
