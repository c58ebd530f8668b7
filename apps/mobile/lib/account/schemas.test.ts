import { extractCode } from './schemas';

test.each(['012345', '012 345', 'Code: 012345, valid for 10 minutes', '０１２３４５'])(
  'extracts the code from "%s"',
  (text) => {
    expect(extractCode(text)).toBe('012345');
  },
);
