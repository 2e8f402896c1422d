import { Chip, ChipRow } from '../../../components';
import type { Passenger } from '../../../services/api/types';
import { formatGivenName } from '../../../utils/passengerNames';
import { formatDistinctName } from '../distinctNames';

interface PassengerPickerProps {
  passengers: Passenger[];
  excludedTicketNumbers: string[];
  onChange: (excludedTicketNumbers: string[]) => void;
}

export function PassengerPicker({
  passengers,
  excludedTicketNumbers,
  onChange,
}: PassengerPickerProps) {
  return (
    <ChipRow>
      {passengers.map(passenger => {
        const { ticket_number: ticketNumber } = passenger;
        const isSelected = !excludedTicketNumbers.includes(ticketNumber);
        return (
          <Chip
            key={ticketNumber}
            label={formatDistinctName(passenger, passengers, formatGivenName)}
            selected={isSelected}
            onPress={() =>
              onChange(
                isSelected
                  ? [...excludedTicketNumbers, ticketNumber]
                  : excludedTicketNumbers.filter(
                      other => other !== ticketNumber,
                    ),
              )
            }
          />
        );
      })}
    </ChipRow>
  );
}
