import { pastedAddressesSchema } from './schemas.js';

test.each([
  ['asha@studio.in, kabir@studio.in'],
  ['Asha@Studio.in\r\nkabir@studio.in\r\nasha@studio.in\r\n'],
  ['Asha Menon <asha@studio.in>; "Shah, Kabir" <kabir@studio.in>'],
  ['asha@studio.in\tkabir@studio.in'],
])('finds two addresses in %j', text => {
  expect(pastedAddressesSchema.parse(text)).toEqual(['asha@studio.in', 'kabir@studio.in']);
});

test('names the entry that is not an address', () => {
  expect(
    pastedAddressesSchema.safeParse('asha@studio.in kabir@studio').error.issues[0].message,
  ).toContain('kabir@studio');
});

test('does not take a bare address for the name of the next one', () => {
  expect(pastedAddressesSchema.parse('asha@studio.in Kabir <kabir@studio.in>')).toEqual([
    'asha@studio.in',
    'kabir@studio.in',
  ]);
});
