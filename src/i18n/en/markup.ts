export const markup = {
  invalid: {
    fixed: 'Enter an amount in {{currency}}, like 250 or 1,250.50.',
    percent: 'Enter a percentage, like 2.5.',
  },
  tooManyDecimals: 'Use at most 2 decimal places.',
  tooLarge: 'The most you can add is {{maximum}}.',
} as const;
