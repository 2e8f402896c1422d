import type { Faq } from '../../services/api/types';

export type TopicFilter = Faq['topic'] | 'all';

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/['’?.,!"“”-]/g, '');
}

/** Returns the entries of `topic` whose question or answer contains every word of `searchText`. */
export function filterFaq(
  entries: readonly Faq[],
  topic: TopicFilter,
  searchText: string,
): Faq[] {
  const words = normalizeText(searchText).split(/\s+/);
  return entries.filter(entry => {
    const text = normalizeText(`${entry.question} ${entry.answer}`);
    return (
      (topic === 'all' || entry.topic === topic) &&
      words.every(word => text.includes(word))
    );
  });
}
