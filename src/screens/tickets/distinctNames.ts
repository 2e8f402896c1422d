import type { Passenger } from '../../services/api/types';
import { formatPassengerName } from '../../utils/passengerNames';

const TICKET_NUMBER_SUFFIX_LENGTH = 4;

/**
 * Names `passenger` so that nobody else in `passengers` has the same label: by `formatName`, else
 * in full, else with the end of the ticket number.
 */
export function formatDistinctName(
  passenger: Passenger,
  passengers: Passenger[],
  formatName: (ticketedName: string) => string = formatPassengerName,
): string {
  const distinctFormat = [formatName, formatPassengerName].find(format =>
    passengers.every(
      other =>
        other === passenger || format(other.name) !== format(passenger.name),
    ),
  );
  const suffix = passenger.ticket_number.slice(-TICKET_NUMBER_SUFFIX_LENGTH);
  return distinctFormat
    ? distinctFormat(passenger.name)
    : `${formatName(passenger.name)} …${suffix}`;
}
