import {dateRange} from '../src/utils/datePresets';

test.each([
  ['today', '2027-03-10T23:59', '2027-03-10', '2027-03-10'],
  ['weekend', '2027-03-08T00:00', '2027-03-13', '2027-03-14'],
  ['weekend', '2027-03-13T23:30', '2027-03-13', '2027-03-14'],
  ['weekend', '2027-03-14T09:00', '2027-03-14', '2027-03-14'],
  ['week', '2027-12-28T12:00', '2027-12-28', '2028-01-03'],
  ['2027-05-01', '2027-03-10T12:00', '2027-05-01', '2027-05-01'],
  [null, '2027-03-10T12:00', null, null],
])('%s, seen at %s, runs from %s to %s', (when, now, fromDate, toDate) => {
  expect(dateRange(when, new Date(now))).toEqual({fromDate, toDate});
});
