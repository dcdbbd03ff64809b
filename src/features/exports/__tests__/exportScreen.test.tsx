import { screen, waitFor } from 'expo-router/testing-library';
import { aSnapshot } from '@test/factories';
import { renderKeeper, tap } from '@test/renderKeeper';

test('an export that fails says so, and can be tried again', async () => {
  const { services } = await renderKeeper({ snapshot: aSnapshot(), at: '/export' });
  const { sharePdf, shareFile } = services.shareSheet;
  shareFile.mockRejectedValueOnce(new Error('ENOSPC'));
  sharePdf.mockRejectedValueOnce(new Error('The renderer stopped'));

  await tap('Export CSV');
  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  await tap('Export PDF');
  expect(await screen.findByText(/statement could not be made/)).toBeOnTheScreen();

  await tap('Export PDF');
  await waitFor(() => expect(sharePdf).toHaveBeenCalledTimes(2));
  expect(sharePdf).toHaveBeenLastCalledWith(
    'Dalmatia statement.pdf',
    expect.stringContaining('<h1>Dalmatia</h1>'),
  );
  expect(screen.queryByText(/statement could not be made/)).toBeNull();
});
