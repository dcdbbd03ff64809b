import { expect, test } from './support/reader';

test.use({ locale: 'nl-NL', serviceWorkers: 'allow' });

test('the crew app follows the device, and changes language without a connection', async ({
  crew,
}) => {
  const { page } = crew;
  await page.goto('/');
  await crew.sees('Volg de boordkas');
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
  await page.context().setOffline(true);

  await crew.type('Crewcode', 'ABC');
  await crew.tap('Taal en thema');
  await crew.choose('Español');
  await crew.tap('Atrás');
  await expect(crew.field('Código de acceso')).toHaveValue('ABC');

  await expect(page).not.toHaveURL(/preferences/);
  await page.reload();
  await crew.sees('Sigue la caja común del barco');
});
