import {
  buildSalesPlotGeometry,
  MAX_PLOTTED_SALE_COUNT,
} from '@laneworth/mobile/src/lib/market/sales-plot';
import { describe, expect, it } from 'vitest';
import { createEntry } from './market-fixture';

const PLOT = { left: 0, right: 300, top: 0, bottom: 200 };

function buildGeometry(sales: [number, number][], mileage: number | null) {
  const entry = createEntry();
  return buildSalesPlotGeometry(
    { entry, mileage, prices: [{ styleId: entry.style.id, sales }] },
    PLOT,
  );
}

describe('buildSalesPlotGeometry', () => {
  it('spreads the axes around a single sale', () => {
    const { xTicks } = buildGeometry([[60_000, 10_000]], null);
    expect(xTicks.map(({ label }) => label)).toEqual(['58k', '59k', '60k', '61k', '62k']);
  });

  it('keeps a vehicle that is far from every sale inside the plot', () => {
    const [x, y] = buildGeometry([[60_000, 10_000]], 300_000).vehiclePoint ?? [];
    expect(x).toBeLessThan(PLOT.right);
    expect(y).toBeLessThan(PLOT.bottom);
  });

  it('omits the guide without a mileage', () => {
    expect(buildGeometry([[60_000, 10_000]], null)).toMatchObject({
      guidePath: null,
      vehiclePoint: null,
    });
  });

  it('samples many sales across their whole range of mileage', () => {
    const sales = Array.from({ length: 10_001 }, (_, index): [number, number] => [
      index * 20,
      9000,
    ]);
    const { salePoints, xTicks } = buildGeometry(sales, null);
    expect(salePoints).toHaveLength(MAX_PLOTTED_SALE_COUNT);
    expect(xTicks.map(({ label }) => label)).toEqual(['0', '50k', '100k', '150k', '200k']);
  });
});
