import fc from 'fast-check';
import { fileName } from '../fileName';

test.each([
  ['Törn 5/2027', 'Törn 5-2027.pdf'],
  ['../../Šibenik: "out"?', 'Šibenik out.pdf'],
  ['100% #1\n', '100 1.pdf'],
  ['???', 'Kittiwake.pdf'],
  ['Con', 'Con_.pdf'],
])('%j is saved as %j', (title, expected) => {
  expect(fileName(title, 'pdf')).toBe(expected);
});

test('any title and label give a name that file systems and addresses accept', () => {
  const text = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(fc.oneof(text, fc.string()), text, (title, label) => {
      const name = fileName(title, 'backup.json', label);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(name).toMatch(/^(?![. ])[^\x00-\x1f<>:"/\\|?*%#]+\.backup\.json$/);
    }),
    { seed: 1 },
  );
});
