import { FAQ_ENTRIES } from '../../../../dev/fake-api';
import { filterFaq, type TopicFilter } from '../filterFaq';

function findIds(searchText: string, topic: TopicFilter = 'all') {
  return filterFaq(FAQ_ENTRIES, topic, searchText).map(entry => entry.id);
}

test('blank search text keeps every entry', () => {
  expect(findIds('  ')).toEqual(['find-booking', 'stored-data', 'dgca-fare']);
});

test('words match in any order and case', () => {
  expect(findIds('FARE dgca')).toEqual(['dgca-fare']);
});

test('a word of the answer matches', () => {
  expect(findIds('token')).toEqual(['stored-data']);
});

test('a typographic apostrophe matches a straight one', () => {
  expect(findIds('what’s stored?')).toEqual(['stored-data']);
});

test('the topic narrows the search', () => {
  expect(findIds('ticket', 'usage')).toEqual(['find-booking']);
});
