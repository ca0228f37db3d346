import { expect, test } from 'vitest';

import { WARNING_SIGNS } from './warning-signs';

function getGroups(subject: string) {
  return WARNING_SIGNS.sections.find((section) => section.subject === subject)?.groups ?? [];
}

test.each(['baby', 'parent'])('the %s section lists emergencies first', (subject) => {
  expect(getGroups(subject).map(({ urgency }) => urgency)).toEqual(['emergency', 'today']);
});

test.each([
  ['baby', 'struggling to breathe'],
  ['baby', '38.0 °C (100.4 °F) or more under 3 months'],
  ['parent', 'Thoughts of harming yourself or your baby'],
  ['parent', 'Heavy bleeding'],
])('the %s emergencies include "%s"', (subject, sign) => {
  const emergencyGroup = getGroups(subject).find(({ urgency }) => urgency === 'emergency');

  expect(emergencyGroup?.signs).toContainEqual(expect.stringContaining(sign));
});
