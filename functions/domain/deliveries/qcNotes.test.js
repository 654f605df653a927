import { assignQcNoteIds, parseQcNotes } from './qcNotes.js';

test.each([
  ['00:12:41:08 Audio drop-out', '00:12:41:08', 'Audio drop-out'],
  ['12:41 - Logo late', '12:41', 'Logo late'],
  ['1. [01:00:10;15]\tDead pixel', '01:00:10;15', 'Dead pixel'],
  ['• TC 00:01:02.500: பெயர் தவறு', '00:01:02.500', 'பெயர் தவறு'],
  ['10:00:05:00 - 10:00:09:12 Black frames', '10:00:05:00 - 10:00:09:12', 'Black frames'],
  ['5.1 mix is out of sync', '', '5.1 mix is out of sync'],
  ['16:9 version is cropped', '', '16:9 version is cropped'],
])('parses %j', (line, timecode, text) => {
  expect(parseQcNotes(line)).toEqual([{ timecode, text }]);
});

test('skips empty lines', () => {
  expect(parseQcNotes('\r\nFirst\r\n \r\nSecond\n')).toHaveLength(2);
});

test('joins a timecode on its own line with the next line', () => {
  expect(parseQcNotes('00:12:41:08\nAudio drop-out')).toEqual([
    { timecode: '00:12:41:08', text: 'Audio drop-out' },
  ]);
});

test('keeps the id of an unchanged note, once', () => {
  const previousNotes = [{ id: 'old', timecode: '12:41', text: 'Logo late' }];
  const notes = assignQcNoteIds(
    parseQcNotes('12:41 Logo late\n12:41 Logo late'),
    previousNotes,
    () => 'new',
  );
  expect(notes.map(note => note.id)).toEqual(['old', 'new']);
});
