import { screen } from '@testing-library/react-native';

import { buildExpiryItem, buildVehicle } from '../../../dev/sampleData/recordBuilders';
import { getButton } from '../../../dev/testing/getButton';
import { renderApp } from '../../../dev/testing/renderApp';

const DELETED_VEHICLE = buildVehicle({ deletedAt: '2027-03-10T09:00:00+09:00' });

describe('Home after the only vehicle is deleted', () => {
  it('still shows the licence warning', async () => {
    await renderApp({
      records: [DELETED_VEHICLE, buildExpiryItem({ kind: 'license', dueDate: '2027-03-25' })],
    });

    expect(getButton(/^Driving licence/)).toBeOnTheScreen();
  });

  it('leads from the accident shortcut to vehicle setup', async () => {
    const { user } = await renderApp({ records: [DELETED_VEHICLE] });

    await user.press(getButton('Accident'));

    expect(screen.getByText('Vehicle setup')).toBeOnTheScreen();
  });
});
