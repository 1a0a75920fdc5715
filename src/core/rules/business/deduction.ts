import { ratePeriodOf, type OwnRates, type RatePeriod } from './mileage-rates';

interface Trip {
  localDate: string;
  mileageTenths: number;
}

export interface DeductionLine extends RatePeriod {
  mileageTenths: number;
  /** Zero while the rate is unknown. */
  cents: number;
}

/** Adds up trips by the rate of their date. As on a tax return, each rate's miles are rounded to cents once. */
export function deductionTally(ownRates: OwnRates) {
  const lines = new Map<string, DeductionLine>();
  return {
    lines: () => [...lines.values()],
    /** Returns the trip's share, so that the shares add up to the lines exactly. */
    add(trip: Trip): { rate?: number; cents: number } {
      const period = ratePeriodOf(trip.localDate, ownRates);
      const key = period.from + period.to;
      const before = lines.get(key) ?? { mileageTenths: 0, cents: 0 };
      const mileageTenths = before.mileageTenths + trip.mileageTenths;
      const hundredthsOfCents = mileageTenths * (period.rate ?? 0);
      const cents = Math.floor((hundredthsOfCents + 50) / 100);
      lines.set(key, { ...period, mileageTenths, cents });
      return { rate: period.rate, cents: cents - before.cents };
    },
  };
}

export function deductionLines(trips: Trip[], ownRates: OwnRates): DeductionLine[] {
  const tally = deductionTally(ownRates);
  for (const trip of trips) tally.add(trip);
  return tally.lines().filter(({ mileageTenths }) => mileageTenths > 0);
}
