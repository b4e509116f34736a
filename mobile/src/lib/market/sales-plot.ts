import { calculateGuideValue, type StylePrices } from '@laneworth/core/auctions';
import type { GuideEntry } from '@laneworth/core/valuation';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { formatAxisDollars } from '../amounts';
import type { PlotArea } from '../trend-geometry';

/** More dots than this merge into a solid area on a phone. */
export const MAX_PLOTTED_SALE_COUNT = 400;

const TICK_COUNT = 4;
const GUIDE_SEGMENT_COUNT = 40;

/** Keeps an axis from collapsing when every sale has the same mileage or price. */
const AXIS_PADDING = { miles: 2000, dollars: 250 };

type Point = [x: number, y: number];

export interface SalesPlotInput {
  entry: GuideEntry;
  /** The mileage of the vehicle being valued. Null omits the guide's line and marker. */
  mileage: number | null;
  prices: readonly StylePrices[];
}

export interface SalesPlotGeometry {
  salePoints: Point[];
  guidePath: string | null;
  vehiclePoint: Point | null;
  xTicks: { label: string; offset: number }[];
  yTicks: { label: string; offset: number }[];
}

function getPaddedDomain(values: readonly number[], padding: number): [number, number] {
  return [Math.max(0, Math.min(...values) - padding), Math.max(...values) + padding];
}

/** Takes sales at equal intervals in order of mileage, from the lowest to the highest. */
function sampleSales(prices: readonly StylePrices[]): Point[] {
  const sales = prices.flatMap((style) => style.sales).sort(([first], [second]) => first - second);
  if (sales.length <= MAX_PLOTTED_SALE_COUNT) return sales;
  const stride = (sales.length - 1) / (MAX_PLOTTED_SALE_COUNT - 1);
  return Array.from(
    { length: MAX_PLOTTED_SALE_COUNT },
    (_, index) => sales[Math.round(index * stride)],
  ).filter((sale) => sale !== undefined);
}

function formatAxisMiles(miles: number): string {
  return miles === 0 ? '0' : `${miles / 1000}k`;
}

export function buildSalesPlotGeometry(
  { entry, mileage, prices }: SalesPlotInput,
  plot: PlotArea,
): SalesPlotGeometry {
  const getGuidePoint = (miles: number): Point => [miles, calculateGuideValue(entry, miles) ?? 0];
  const sales = sampleSales(prices);
  const vehicle = mileage === null ? null : getGuidePoint(mileage);

  const mileages = (vehicle ? [...sales, vehicle] : sales).map(([miles]) => miles);
  const [minMiles, maxMiles] = getPaddedDomain(mileages, AXIS_PADDING.miles);
  const guideCurve = Array.from({ length: vehicle ? GUIDE_SEGMENT_COUNT + 1 : 0 }, (_, index) =>
    getGuidePoint(Math.round(minMiles + ((maxMiles - minMiles) * index) / GUIDE_SEGMENT_COUNT)),
  );
  const amounts = [...sales, ...guideCurve].map(([, amount]) => amount);

  const xScale = scaleLinear([minMiles, maxMiles], [plot.left, plot.right]);
  const yDomain = getPaddedDomain(amounts, AXIS_PADDING.dollars);
  const yScale = scaleLinear(yDomain, [plot.bottom, plot.top]).nice(TICK_COUNT);
  const toPixels = ([miles, amount]: Point): Point => [xScale(miles), yScale(amount)];

  return {
    salePoints: sales.map(toPixels),
    guidePath: line()(guideCurve.map(toPixels)),
    vehiclePoint: vehicle && toPixels(vehicle),
    xTicks: xScale
      .ticks(TICK_COUNT)
      .map((miles) => ({ label: formatAxisMiles(miles), offset: xScale(miles) })),
    yTicks: yScale
      .ticks(TICK_COUNT)
      .map((amount) => ({ label: formatAxisDollars(amount), offset: yScale(amount) })),
  };
}
