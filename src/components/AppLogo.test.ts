import { readFileSync } from 'node:fs';

it('draws the same path as the source of the app icon', () => {
  const [, iconPath] = readFileSync('assets/logo.svg', 'utf8').match(/ d="([^"]+)"/);

  expect(readFileSync('src/components/AppLogo.tsx', 'utf8')).toContain(iconPath);
});
