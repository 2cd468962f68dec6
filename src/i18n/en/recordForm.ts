export const recordForm = {
  workDateAndVehicle: 'Work date and vehicle',
  workDate: 'Work date',
  history: 'Change history',
  rejected: {
    title: 'This record needs a correction',
    message: 'The server did not accept it. It is safe on this phone: check it and save again.',
  },
  duplicate: {
    title: 'That day is already recorded',
    message:
      'This vehicle already has this record for {{date}}. Opening it discards what you entered here.',
    open: 'Open the existing record',
  },
  delete: {
    action: 'Delete this record',
    title: 'Delete this record?',
    message: 'It is removed from your lists and exports.',
    retainedTitle: 'This record must still be kept',
    confirmRetained: 'Delete anyway',
    roll_call:
      'The law requires roll call records to be kept for 1 year. The retention duty for this one lasts through {{date}}.',
    work_report:
      'The law requires work records to be kept for 1 year. The retention duty for this one lasts through {{date}}.',
    accident:
      'The law requires accident records to be kept for 3 years. The retention duty for this one lasts through {{date}}.',
    tax: 'It also holds sales and expenses, which tax law requires you to keep for 7 years.',
  },
} as const;
