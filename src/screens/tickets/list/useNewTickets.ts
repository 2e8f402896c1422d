import { useState } from 'react';

import type { DayList } from './useDayList';

interface NewTickets {
  isNew: (ticketId: string) => boolean;
  markAsSeen: (ticketId: string) => void;
}

/** A booking is new when it arrived after the list first loaded and has not been opened. */
export function useNewTickets({ pcc, date, query }: DayList): NewTickets {
  const listKey = `${pcc} ${date}`;
  const [seen, setSeen] = useState<{ listKey: string; ids: Set<string> }>();
  const seenIds = seen?.listKey === listKey ? seen.ids : null;
  if (query.data && !seenIds) {
    setSeen({ listKey, ids: new Set(query.data.map(({ id }) => id)) });
  }
  return {
    isNew: ticketId => seenIds !== null && !seenIds.has(ticketId),
    markAsSeen: ticketId =>
      seenIds && setSeen({ listKey, ids: new Set(seenIds).add(ticketId) }),
  };
}
