import assert from 'node:assert/strict';
import { test } from 'node:test';
import { usualPeriods } from '../../summary/periods.js';

test('periods are whole quarters and years, also across New Year and a leap day', () => {
  assert.deepEqual(usualPeriods('2028-02-29'), {
    twelveMonths: { from: '2027-03-01', to: '2028-02-29' },
    thisQuarter: { from: '2028-01-01', to: '2028-03-31' },
    lastQuarter: { from: '2027-10-01', to: '2027-12-31' },
    thisYear: { from: '2028-01-01', to: '2028-12-31' },
    lastYear: { from: '2027-01-01', to: '2027-12-31' },
  });
  assert.deepEqual(usualPeriods('2027-12-31').thisQuarter, {
    from: '2027-10-01',
    to: '2027-12-31',
  });
});
