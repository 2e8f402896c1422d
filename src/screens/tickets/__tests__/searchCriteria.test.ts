import { parseSearchCriteria } from '../list/searchCriteria';

test.each([
  ['pnr', 'ab12cd', 'AB12CD'],
  ['pnr', '  AB12CD\n', 'AB12CD'],
  ['pnr', '\u200eAB12CD\u200b', 'AB12CD'],
  ['ticket', '098-1234567890', '0981234567890'],
  ['ticket', ' 098 1234567890 ', '0981234567890'],
  ['ticket', '098\u20131234567890', '0981234567890'],
  ['name', " d'souza \t zoë ", "d'souza zoë"],
  ['name', 'rao', 'rao'],
] as const)('%s mode reads %j as %j', (mode, text, value) => {
  expect(parseSearchCriteria(text, mode)).toEqual({ mode, value });
});

test.each([
  ['pnr', 'AB12'],
  ['pnr', 'AB12CDE'],
  ['pnr', 'AB12C!'],
  ['ticket', '098123456789'],
  ['ticket', '09812345678901'],
  ['ticket', '098123456789O'],
  ['name', 'ra'],
  ['name', '%_%'],
] as const)('%s mode refuses %j', (mode, text) => {
  expect(parseSearchCriteria(text, mode)).toBeNull();
});
