import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildRouteTemplate,
  buildVehicle,
  buildWorkReport,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  enterText,
  listReports,
  openReport,
  pressButton,
} from '../../../dev/testing/reportActions';

const AIRPORT = buildRouteTemplate({ name: 'Airport', routeText: 'Oi → Haneda', useCount: 1 });
const OTA_LOOP = buildRouteTemplate({ name: 'Ota loop', routeText: 'Kamata → Omori', useCount: 9 });

async function listTemplates({ driver }: Awaited<ReturnType<typeof renderApp>>) {
  return (await driver.listRecords('route_template')).map(({ data }) => data);
}

describe('in the report', () => {
  async function renderReport(...records: SampleRecord[]) {
    const app = await renderApp({ records: [buildVehicle(), ...records] });
    await openReport(app);
    return app;
  }

  it('offers the most used template first', async () => {
    await renderReport(AIRPORT, OTA_LOOP);

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Ota loop',
      'Airport',
    ]);
  });

  it('fills the route in one tap and counts the use', async () => {
    const app = await renderReport(AIRPORT);

    await fireEvent.press(screen.getByRole('radio', { name: 'Airport' }));
    await pressButton(app, 'Save report');

    expect(await listReports(app)).toMatchObject([
      { routeText: 'Oi → Haneda', templateId: AIRPORT.id },
    ]);
    expect(await listTemplates(app)).toMatchObject([{ useCount: 2 }]);
  });

  it('does not count a use again when the report is saved again', async () => {
    const app = await renderReport(
      AIRPORT,
      buildWorkReport({ templateId: AIRPORT.id, routeText: 'Oi → Haneda' }),
    );

    await pressButton(app, 'Save report');

    expect(await listTemplates(app)).toMatchObject([{ useCount: 1 }]);
  });

  it('unlinks the template when the route is edited', async () => {
    const app = await renderReport(AIRPORT);

    await fireEvent.press(screen.getByRole('radio', { name: 'Airport' }));
    await enterText('Route', 'Oi → Narita');
    await pressButton(app, 'Save report');

    expect(await listReports(app)).toMatchObject([{ routeText: 'Oi → Narita', templateId: null }]);
  });

  it('saves a typed route as a template', async () => {
    const app = await renderReport();

    await enterText('Route', 'Oi → Narita');
    await pressButton(app, 'Save route as template');
    await enterText('Name', 'Narita');
    await pressButton(app, 'Save');

    expect(await listTemplates(app)).toEqual([
      { name: 'Narita', routeText: 'Oi → Narita', useCount: 0 },
    ]);
  });
});

describe('the list', () => {
  async function renderList(...templates: (typeof AIRPORT)[]) {
    const app = await renderApp({ records: [buildVehicle(), ...templates] });
    await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await pressButton(app, app.t('settings.routeTemplates'));
    return app;
  }

  it('adds a template from the empty state', async () => {
    const app = await renderList();
    expect(screen.getByText('No route templates yet')).toBeOnTheScreen();

    await pressButton(app, 'Add template');
    await enterText('Name', 'Airport');
    await enterText('Route', 'Oi → Haneda');
    await pressButton(app, 'Save template');

    expect(screen.getByRole('button', { name: /^Airport, Oi → Haneda/ })).toBeOnTheScreen();
  });

  it('renames a template and keeps its use count', async () => {
    const app = await renderList(OTA_LOOP);

    await pressButton(app, /^Ota loop/);
    await enterText('Name', 'Ota morning');
    await pressButton(app, 'Save template');

    expect(await listTemplates(app)).toEqual([{ ...OTA_LOOP.data, name: 'Ota morning' }]);
  });

  it('deletes a template after a confirmation', async () => {
    const app = await renderList(OTA_LOOP);

    await pressButton(app, /^Ota loop/);
    await pressButton(app, 'Delete this template');
    await pressButton(app, 'Delete');

    expect(await listTemplates(app)).toEqual([]);
  });
});
