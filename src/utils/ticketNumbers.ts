/** Formats "0982154867301" as "098 2154867301": the airline's code, then the serial number. */
export function formatTicketNumber(ticketNumber: string): string {
  return `${ticketNumber.slice(0, 3)} ${ticketNumber.slice(3)}`;
}
