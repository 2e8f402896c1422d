export const preview = {
  title: 'Preview',
  format: 'Format',
  document: 'Ticket preview',
  download: 'Download PDF',
  preparing: 'Preparing PDF',
  email: 'Email',
  loadFailed: "The preview didn't load",
  pdfFailed: "The PDF couldn't be created. Try again.",
  ticketChanged:
    'This ticket has just changed, so nothing was shared. Check it and try again.',
  noneSelected: {
    title: 'Choose a passenger',
    message: 'Each passenger you choose gets a ticket of their own.',
    selectAll: 'Select everyone',
  },
  backToBooking: 'Back to the booking',
  notes: {
    dgca: 'DGCA always shows the full fare breakdown and GST.',
    dgcaShowsHidden:
      'DGCA always shows the full fare breakdown and GST, even the amounts you hide in other formats.',
    markupOmitted:
      "Your service fee is in {{agencyCurrency}}, so it isn't added to this {{currency}} fare.",
    inactiveTickets_one: '{{count}} ticket is no longer valid and is left out.',
    inactiveTickets_other:
      '{{count}} tickets are no longer valid and are left out.',
  },
} as const;
