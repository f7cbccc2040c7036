import {Buffer} from 'node:buffer';
import Share from 'react-native-share';
import {share} from '../src/device/share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('a shared file keeps its accents, emoji and percent signs', async () => {
  const content = 'SUMMARY:Pokémon 🎲 100%25\r\n';
  await share.file({name: 'night.ics', type: 'text/calendar', content});

  const [{url, filename, filenames}] = Share.open.mock.calls[0];
  const [heading, base64] = url.split(',');
  expect(heading).toBe('data:text/calendar;base64');
  expect(Buffer.from(base64, 'base64').toString()).toBe(content);
  expect([filename, filenames]).toEqual(['night', ['night.ics']]);
});
