export const ticketDetail = {
  title: 'Booking',
  untitled: 'Booking {{pnr}}',
  shareText: 'Share as text',
  generate: 'Generate',
  ticketedTotal: 'Ticketed total',
  noValidTicket: 'No valid ticket',
  loadFailed: "This booking didn't open",
  notFound: {
    title: "This booking isn't available",
    message:
      'Its PCC may have been removed from your list. Go back to your tickets, or ask your administrator for access.',
    action: 'Back to tickets',
  },
  inactive: {
    void: {
      title: 'This booking is void',
      message: "A void ticket can't be printed or emailed.",
    },
    refunded: {
      title: 'This booking was refunded',
      message: "A refunded ticket can't be printed or emailed.",
    },
    exchanged: {
      title: 'This booking was exchanged',
      message:
        "An exchanged ticket can't be printed or emailed. Search for the PNR to find the new one.",
    },
    mixed: {
      title: 'No ticket here is valid any more',
      message: 'Only issued tickets can be printed or emailed.',
    },
  },
  passenger: {
    spokenTicket: 'ticket {{ticketNumber}}',
    options: 'Options for {{description}}',
    reissue: 'Reissue',
    replaces: 'Replaces {{ticketNumber}}',
    continues: 'Continues on {{ticketNumbers}}',
    fareHidden: 'Fare hidden',
    fee: 'Fee {{fee}}',
    ownFee: 'Own fee',
    noFee: 'No fee',
    note: 'Note: {{note}}',
  },
  flights: {
    title: 'Flights',
    none: 'This booking arrived without flight details.',
    departs: 'Departs',
    arrives: 'Arrives',
    airlineReference: 'Airline ref. {{pnr}}',
    onlyFor: 'For {{names}}',
    seatCount_one: '{{count}} seat',
    seatCount_other: '{{count}} seats',
    mealCount_one: '{{count}} meal',
    mealCount_other: '{{count}} meals',
    class: 'Class',
    baggage: 'Baggage',
    seat: 'Seat',
    meal: 'Meal',
    spokenRoute: '{{from}} to {{to}}',
  },
  services: {
    title: 'Seats, meals and baggage',
    wholeBooking: 'For the whole booking',
  },
  fare: {
    title: 'Fare',
    subtitle: 'As ticketed, before your service fee',
    gst: 'GST (K3)',
    perPassenger: 'Per passenger',
  },
  conditions: { title: 'Conditions' },
  history: {
    title: 'Email history',
    empty: 'Not emailed yet',
    emptyMessage: 'Emails of this booking are listed here.',
    loadFailed: "The email history didn't load",
    sentBy: 'By {{userName}} · {{time}}',
  },
  override: {
    title: 'Passenger options',
    hideFare: 'Hide fare',
    hideFareHint: 'Leaves every amount out, except in the DGCA format',
    fee: 'Service fee',
    agencyFeeHint:
      "Leave empty for the agency's fee of {{fee}}, or enter 0 for none.",
    noAgencyFeeHint: 'Leave empty for no fee.',
    otherCurrencyHint:
      "The agency's fee is in {{agencyCurrency}}, so it isn't added to this fare.",
    feeExample: 'Adds {{fee}} to a fare of {{total}}.',
    note: 'Note',
    noteHint: "Prints on this passenger's ticket.",
    sharedFare:
      'This fare is shared. Hiding it hides it for everyone, and only the fee of the first passenger who has one is added.',
    feeOfOtherPassenger:
      "This fare is shared, and {{name}}'s fee is the one that is added. Hiding the fare hides it for everyone.",
    saved: 'Passenger options saved.',
    reset: 'Reset to agency settings',
    resetTitle: 'Reset these options?',
    resetMessage:
      "The passenger's own fee, hidden fare and note will be removed.",
    resetConfirm: 'Reset',
    wasReset: 'Passenger options reset.',
  },
} as const;
