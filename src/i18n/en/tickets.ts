export const tickets = {
  title: 'Tickets',
  bookingCount_one: '{{count}} booking',
  bookingCount_other: '{{count}} bookings',
  ticketCount_one: '{{count}} ticket',
  ticketCount_other: '{{count}} tickets',
  subtitle: {
    today: '{{bookings}} · {{tickets}} issued today',
    earlier: '{{bookings}} · {{tickets}} issued on {{date}}',
    notEmailed: '{{shownCount}} of {{bookings}} not emailed',
    general: 'Find a booking and send its tickets',
    searching: 'All dates and PCCs',
  },
  badges: {
    new: 'New',
    sent: 'Sent',
    partly_sent: 'Partly sent',
    failed: 'Email failed',
    partly: {
      void: 'Partly void',
      refunded: 'Partly refunded',
      exchanged: 'Partly exchanged',
    },
  },
  issued: 'Issued {{time}}',
  noFlights: 'No flight details',
  spoken: {
    others_one: 'and {{count}} other',
    others_other: 'and {{count}} others',
    to: ' to ',
    then: ', then ',
  },
  notEmailed: 'Not emailed',
  pcc: {
    choose: 'Choose PCC',
    chip: 'PCC: {{pcc}}',
    sheetTitle: 'Choose a PCC',
    chooseMessage: 'Pick the office whose tickets you want to see.',
    default: 'Default',
  },
  date: {
    today: 'Today',
    yesterday: 'Yesterday',
    chip: 'Ticketing date: {{date}}',
    sheetTitle: 'Ticketing date',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
  },
  noPcc: {
    admin: {
      title: 'Add your first PCC',
      message:
        "Tickets are listed by PCC. Add your agency's PCC in Profile, and its tickets appear here.",
    },
    agent: {
      title: 'No PCC yet',
      message:
        'Ask your administrator to add a PCC or give you access to one. Its tickets then appear here.',
    },
    openProfile: 'Go to Profile',
  },
  emptyDay: {
    title: 'No tickets issued on this date for this PCC.',
    today: 'New ones appear within seconds.',
    earlier: 'Try another date, or search by PNR, ticket number or name.',
    chooseDate: 'Choose another date',
  },
  allEmailed: {
    title: 'Nothing left to email',
    message: 'Every valid ticket of this date has been sent.',
    showAll: 'Show all bookings',
  },
  loadFailed: "The tickets didn't load",
  refreshFailed: 'This may be out of date',
  offline: {
    title: 'Tickets need a connection',
    message:
      'Nothing is kept on this phone. They come back as soon as you reconnect.',
  },
  search: {
    label: 'Search by PNR, ticket number or name',
    placeholder: 'PNR, ticket no. or name',
    modeLabel: 'Search by',
    submit: 'Search',
    modes: { pnr: 'PNR', ticket: 'Ticket no.', name: 'Name' },
    placeholders: {
      pnr: 'PNR or airline reference',
      ticket: 'Ticket number',
      name: "Passenger's name",
    },
    hints: {
      pnr: '6 letters or digits',
      ticket: '13 digits, with or without a hyphen',
      name: 'Surname or given name, from 3 letters',
    },
    errors: {
      pnr: 'A PNR has exactly 6 letters or digits.',
      ticket: 'A ticket number has exactly 13 digits.',
      name: 'Enter at least 3 letters of the name.',
    },
    idle: {
      title: 'Find any booking',
      message: 'Search covers every date and every PCC that you can see.',
    },
    notFound: {
      title: 'No booking found',
      pnr: 'None of your PCCs has the PNR {{value}}. Check it, or try the ticket number.',
      ticket:
        'None of your PCCs has the ticket {{value}}. Check it, or try the PNR.',
      name: 'No passenger in your PCCs matches “{{value}}”. Try the first letters of the surname.',
      tryName: 'Search by name instead',
    },
    refusedName: {
      title: 'Try the name alone',
      message:
        'Enter at least 3 letters of the surname or given name, without a title.',
    },
    matchCount_one: '{{count}} booking found',
    matchCount_other: '{{count}} bookings found',
    newestOnly: 'The newest {{count}} matches',
    failed: "The search didn't finish",
  },
} as const;
