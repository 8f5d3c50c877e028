import { formatAge, formatDistance } from '../src/ui/format';

test.each([
  [4, 'metric', '0 m'],
  [994, 'metric', '990 m'],
  [996, 'metric', '1.0 km'],
  [99_960, 'metric', '100 km'],
  [100, 'imperial', '330 ft'],
  [1609, 'imperial', '1.0 mi'],
])('%d m in %s units reads "%s"', (metres, units, text) => {
  expect(formatDistance(metres, units)).toBe(text);
});

test.each([
  ['2027-03-19T20:05:00Z', 'just now'],
  ['2027-03-19T19:01:00Z', '59 min ago'],
  ['2027-03-19T18:00:00Z', '2 h ago'],
  ['2027-03-18T20:00:00Z', '1 day ago'],
])('at 20:00, %s is "%s"', (time, text) => {
  expect(formatAge(time, Date.parse('2027-03-19T20:00:00Z'))).toBe(text);
});
