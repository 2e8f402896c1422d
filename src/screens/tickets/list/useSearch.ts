import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useTicketSearch } from '../../../hooks/useTickets';
import type { SearchCriteria, SearchMode } from '../../../services/api/tickets';
import type { Ticket } from '../../../services/api/types';
import { parseSearchCriteria } from './searchCriteria';

/** Input that is still being typed is incomplete rather than wrong. */
const ERROR_DELAY_MS = 700;

export interface Search {
  /** True from the field's first focus until `cancel`. */
  isActive: boolean;
  text: string;
  mode: SearchMode;
  isValid: boolean;
  isErrorVisible: boolean;
  /** Null until the current input has been submitted. */
  submittedCriteria: SearchCriteria | null;
  query: UseQueryResult<Ticket[]>;
  activate: () => void;
  cancel: () => void;
  changeText: (text: string) => void;
  changeMode: (mode: SearchMode) => void;
  /** Searches for the current text, in `mode` when it is given. */
  submit: (mode?: SearchMode) => void;
}

/** `onSingleMatch` is called once for each submitted search that finds exactly one booking. */
export function useSearch(onSingleMatch: (ticketId: string) => void): Search {
  const [isActive, setIsActive] = useState(false);
  const [text, setText] = useState('');
  const [mode, setMode] = useState<SearchMode>('pnr');
  const [settledText, setSettledText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isAwaitingResult, setIsAwaitingResult] = useState(false);
  const criteria = parseSearchCriteria(text, mode);
  const submittedCriteria = isSubmitted ? criteria : null;
  const query = useTicketSearch(submittedCriteria);
  const tickets = query.isFetching ? undefined : query.data;

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  useEffect(() => {
    if (!isAwaitingResult || !tickets) {
      return;
    }
    setIsAwaitingResult(false);
    const [firstMatch, secondMatch] = tickets;
    if (firstMatch && !secondMatch) {
      onSingleMatch(firstMatch.id);
    }
  }, [isAwaitingResult, tickets, onSingleMatch]);

  function changeText(nextText: string) {
    setText(nextText);
    setIsActive(true);
    setIsSubmitted(false);
    if (parseSearchCriteria(nextText, 'ticket')) {
      setMode('ticket');
    }
  }

  function changeMode(nextMode: SearchMode) {
    setMode(nextMode);
    setIsSubmitted(false);
  }

  function submit(nextMode: SearchMode = mode) {
    setMode(nextMode);
    setSettledText(text);
    if (!parseSearchCriteria(text, nextMode)) {
      return;
    }
    Keyboard.dismiss();
    if (isSubmitted && nextMode === mode) {
      query.refetch();
    }
    setIsSubmitted(true);
    setIsAwaitingResult(true);
  }

  function cancel() {
    Keyboard.dismiss();
    setText('');
    changeMode('pnr');
    setIsActive(false);
  }

  return {
    isActive,
    text,
    mode,
    isValid: criteria !== null,
    isErrorVisible: !criteria && text.trim() !== '' && text === settledText,
    submittedCriteria,
    query,
    activate: () => setIsActive(true),
    cancel,
    changeText,
    changeMode,
    submit,
  };
}
