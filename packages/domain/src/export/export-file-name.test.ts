import { expect, test } from 'vitest';

import { getExportFileName } from './export-file-name';

const DATE_RANGE = { firstDate: '2027-01-06', lastDate: '2027-01-08' };

test.each([
  ['Zoë Rose', 'Zoë-Rose-log-2027-01-06-to-2027-01-08'],
  ['../Twin #1?', 'Twin-1-log-2027-01-06-to-2027-01-08'],
  ['...', 'log-2027-01-06-to-2027-01-08'],
])('the name %s gives the file name %s', (babyName, expected) => {
  expect(getExportFileName(babyName, DATE_RANGE)).toBe(expected);
});
