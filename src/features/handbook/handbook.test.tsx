import { failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { isRerenderedBy, pressButton, typeText } from '@testing/interactions';
import { launchSignedInApp, restartApp, waitForQueries } from '@testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import type { Document } from '@/services/generated/types.gen';

import { listSavedDocuments, readSavedDocument, saveDocument } from './savedDocuments';

const DOCUMENT: Document = {
  id: 'document-1',
  title: 'Annual leave',
  category: 'Leave',
  bodyMd: 'Apply three days ahead.',
  fileUrl: null,
  imageUrls: [],
  version: 1,
  updatedAt: '2027-02-25T10:00:00+08:00',
};

function mockPdf(version: number): Document {
  const fileUrl = `/media/pdf-${version}`;
  mockEndpoint('get', fileUrl, () => new Response('%PDF-'));
  return { ...DOCUMENT, bodyMd: '', fileUrl, version };
}

describe('the saved copy of a document', () => {
  it('is replaced together with its PDF', async () => {
    const { services, device } = await launchSignedInApp();
    await saveDocument(services, mockPdf(1));

    await saveDocument(services, mockPdf(2));

    expect((await device.files.store.listPaths()).sort()).toEqual([
      'handbook/document-1.json',
      'offline/media-pdf-2',
    ]);
  });

  it('stays when the new version cannot be downloaded', async () => {
    const { services } = await launchSignedInApp();
    await saveDocument(services, mockPdf(1));
    const newVersion = mockPdf(2);
    mockEndpoint('get', '/media/pdf-2', failWithNetworkError);

    await expect(saveDocument(services, newVersion)).rejects.toThrow();

    expect(await readSavedDocument(services, DOCUMENT.id)).toMatchObject({ version: 1 });
  });

  it('is not written after sign-out', async () => {
    const { services, device } = await launchSignedInApp();
    services.session.credentials = null;

    await saveDocument(services, DOCUMENT);

    expect(await device.files.store.listPaths()).toEqual([]);
  });

  it.each(['handbook', 'handbook/document-1'])(
    'is deleted when %s shows that HR has removed the document',
    async (path) => {
      const { services } = await launchSignedInApp();
      await saveDocument(services, DOCUMENT);
      mockEndpoint('get', '/documents', []);
      mockEndpoint('get', '/documents/document-1', refuseWith(404, 'not_found'));

      await restartApp({ path });

      await waitFor(async () => expect(await listSavedDocuments()).toEqual([]));
    },
  );

  it('is listed offline although the list was never cached', async () => {
    const { services } = await launchSignedInApp();
    await saveDocument(services, DOCUMENT);

    await restartApp({ path: 'handbook', settings: { isOnline: false } });

    expect(await screen.findByText('Annual leave')).toBeOnTheScreen();
  });
});

describe('searching', () => {
  const ITEMS = [DOCUMENT, { ...DOCUMENT, id: 'document-2', title: 'Dress code (2027)' }].map(
    (item) => ({ ...item, snippet: '' }),
  );
  const typeSearch = (text: string) => typeText('Search the handbook', text);

  async function openHandbook(respondToSearch: () => Response | never[]) {
    mockEndpoint('get', '/documents', ({ url }) => (url.search ? respondToSearch() : ITEMS));
    const { services } = await launchSignedInApp({ path: 'handbook' });
    await screen.findByText('Annual leave');
    await waitForQueries(services);
  }

  it('covers titles when the server cannot be reached', async () => {
    await openHandbook(failWithNetworkError);

    await typeSearch('DRESS (');

    await screen.findByText('Without a connection, only titles are searched.');
    expect(screen.getByText('Dress code (2027)')).toBeOnTheScreen();
    expect(screen.queryByText('Annual leave')).toBeNull();
  });

  it('is cleared from the empty result', async () => {
    await openHandbook(() => []);
    await typeSearch('zebra');

    await pressButton(/^Show all/);

    expect(await screen.findByText('Annual leave')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search the handbook')).toHaveDisplayValue('');
  });

  it('re-renders no row on a keystroke', async () => {
    await openHandbook(() => []);

    expect(await isRerenderedBy('Annual leave', () => typeSearch('a'))).toBe(false);
  });
});
