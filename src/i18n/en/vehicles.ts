export const vehicles = {
  title: 'Vehicles',
  add: 'Add a vehicle',
  edit: 'Edit vehicle',
  save: 'Save vehicle',
  plate: 'Plate number',
  platePlaceholder: 'e.g. Shinagawa 480 ri 12-34',
  name: 'Vehicle name',
  namePlaceholder: 'e.g. Work van',
  initialOdometer: 'Odometer now',
  initialOdometerHint: 'The start meter of your first work report',
  default: 'Default',
  makeDefault: 'Use as the default vehicle',
  defaultHint: 'Home and new records start with it',
  empty: {
    title: 'No vehicles yet',
    message: 'Add the vehicle that you work with to start recording.',
  },
  setup: {
    title: 'Vehicle setup',
    subtitle: 'Entered once, copied to every record',
    driver: 'Driver',
    vehicle: 'Vehicle',
    submit: 'Start recording',
  },
  delete: {
    action: 'Delete this vehicle',
    title: 'Delete {{name}}?',
    message:
      'Its records stay, and you can still browse and export them. Its expiry warnings stop.',
  },
} as const;
