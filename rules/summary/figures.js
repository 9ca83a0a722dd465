/** Totals are grouped from each of these up to the one before it. One begins at the pass mark. */
export const BAND_FLOORS = [95, 90, 85, 80, 70, 60, 0];

export const bandOf = (total) => BAND_FLOORS.find((floor) => total >= floor);

/** How many premises there are, and how far they take part. */
export const COVERAGE_FIGURES = [
  'premises',
  'signedIn',
  'selfAssessed',
  'evaluated',
  'designated',
  'expired',
];

export const CORRECTION_FIGURES = ['raised', 'fixed', 'verified', 'overdue'];

/** These need a `key`: a verdict, a band's floor, a month or an item's code. */
export const KEYED_FIGURES = ['verdict', 'band', 'month', 'short', 'overrated'];

/** Every figure that has a list behind it. */
export const FIGURES = [
  ...COVERAGE_FIGURES,
  ...['reports', 'assessed', 'eligible', 'compared', 'higher'],
  ...CORRECTION_FIGURES,
  ...KEYED_FIGURES,
];
