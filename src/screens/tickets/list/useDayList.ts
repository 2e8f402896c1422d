import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useMe } from '../../../hooks/useMe';
import { useTicketSummaries } from '../../../hooks/useTickets';
import type { TicketSummary } from '../../../services/api/types';

export interface DayList {
  /** Null until a user without a default PCC has chosen one. */
  pcc: string | null;
  date: string;
  isToday: boolean;
  isNotEmailedOnly: boolean;
  query: UseQueryResult<TicketSummary[]>;
  /** The bookings that pass the filter. */
  summaries: TicketSummary[];
  choosePcc: (pcc: string) => void;
  chooseDate: (date: string) => void;
  setIsNotEmailedOnly: (isNotEmailedOnly: boolean) => void;
}

function isWaitingForEmail(summary: TicketSummary): boolean {
  return summary.issued_ticket_count > 0 && summary.email_status !== 'sent';
}

/** A choice lasts until the user's default PCC changes or the chosen PCC is taken away. */
function usePccChoice(): [string | null, (pcc: string) => void] {
  const { user, pccs } = useMe();
  const [choice, setChoice] = useState<{
    pcc: string;
    defaultPcc: string | null;
  }>();
  const chosenPcc = choice?.defaultPcc === user.default_pcc ? choice.pcc : null;
  const availablePcc = [chosenPcc, user.default_pcc].find(candidate =>
    pccs.some(({ code }) => code === candidate),
  );
  return [
    availablePcc ?? null,
    pcc => setChoice({ pcc, defaultPcc: user.default_pcc }),
  ];
}

export function useDayList(): DayList {
  const { today } = useMe();
  const [pcc, choosePcc] = usePccChoice();
  // Null stands for today, so that the list moves on at the agency's midnight.
  const [pastDate, setPastDate] = useState<string | null>(null);
  const [isNotEmailedOnly, setIsNotEmailedOnly] = useState(false);
  const date = pastDate !== null && pastDate < today ? pastDate : today;
  const query = useTicketSummaries(pcc, date);
  const summaries = query.data ?? [];
  return {
    pcc,
    date,
    isToday: date === today,
    isNotEmailedOnly,
    query,
    summaries: isNotEmailedOnly
      ? summaries.filter(isWaitingForEmail)
      : summaries,
    choosePcc,
    chooseDate: chosenDate =>
      setPastDate(chosenDate < today ? chosenDate : null),
    setIsNotEmailedOnly,
  };
}
