export const validation = {
  required: 'This is required',
  choose: 'Choose one',
  invalid: 'This value is not valid',
  integer: 'Enter a whole number of 0 or more, in digits',
  decimal: 'Enter a number such as 0.15',
  min: 'Enter {{min}} or more',
  max: 'Enter {{max}} or less',
  maxLength: 'Use {{max}} characters or fewer',
  maxItems: 'No more than {{max}} can be added',
  characters: 'This contains a character that cannot be saved',
  future: 'This is in the future',
} as const;
