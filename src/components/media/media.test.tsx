import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { API_URL, failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { pressButton } from '@testing/interactions';
import { createSignedInServices } from '@testing/signedInServices';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Linking } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';
import { createI18n } from '@/i18n';
import type { Attachment } from '@/services/AttachmentList';
import type { MediaFile } from '@/services/generated/types.gen';
import { HOUR_MS } from '@/utils/dates';

import { ToastHost } from '../Toast';
import { AttachmentField } from './AttachmentField';
import { MediaGrid } from './MediaGrid';
import { MediaImage } from './MediaImage';
import { PdfView } from './PdfView';
import { useAttachments } from './useAttachments';

const PHOTO = { name: 'lunch.jpg', mimeType: 'image/jpeg' };
const UPLOADED_FILE = { url: '/media/1', name: 'plan.xlsx', contentType: 'text/csv' } as MediaFile;

async function renderSignedIn(children: ReactNode) {
  const { controls, device, services } = await createSignedInServices();
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={createI18n('en')}>
          <NavigationContainer>{children}</NavigationContainer>
          <ToastHost />
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { controls, device };
}

afterEach(() => jest.restoreAllMocks());

describe('an attachment field', () => {
  function ReceiptField({ onChange }: { onChange: (items: Attachment[]) => void }) {
    const attachments = useAttachments({ onChange });
    return (
      <AttachmentField
        attachments={attachments}
        label="Receipts"
        addLabel="Add receipt"
        limit={2}
        sources={['gallery']}
      />
    );
  }

  async function renderField() {
    const onChange = jest.fn<void, [Attachment[]]>();
    const phone = await renderSignedIn(<ReceiptField onChange={onChange} />);
    const waitForUpload = () =>
      waitFor(() => expect(onChange.mock.lastCall?.[0][0]?.upload?.file).toEqual(UPLOADED_FILE));
    return { ...phone, waitForUpload };
  }

  async function chooseFromGallery() {
    await pressButton('Add receipt');
    await pressButton('Choose from gallery');
  }

  it('keeps a file whose upload failed, and uploads it on Retry', async () => {
    mockEndpoint('post', '/media', failWithNetworkError);
    const { device, waitForUpload } = await renderField();
    device.pickers.queueFiles(PHOTO);
    await chooseFromGallery();
    await screen.findByText(/^lunch.jpg: Can’t reach Rakan/);
    mockEndpoint('post', '/media', UPLOADED_FILE);

    await pressButton('Retry uploading lunch.jpg');

    await waitForUpload();
    expect(screen.queryByText(/Can’t reach Rakan/)).toBeNull();
  });

  it('uploads a file that was picked offline after reconnecting', async () => {
    const requests = mockEndpoint('post', '/media', UPLOADED_FILE);
    const { controls, device, waitForUpload } = await renderField();
    act(() => controls.updateSettings({ isOnline: false }));
    device.pickers.queueFiles(PHOTO);
    await chooseFromGallery();
    await screen.findByText('Waiting');

    act(() => controls.updateSettings({ isOnline: true }));

    await waitForUpload();
    expect(requests).toHaveLength(1);
  });

  it('names a file that the server refuses, and offers no retry', async () => {
    mockEndpoint('post', '/media', refuseWith(400, 'file_damaged'));
    const { device } = await renderField();
    device.pickers.queueFiles(PHOTO);

    await chooseFromGallery();

    expect(
      await screen.findByText('lunch.jpg: This file is damaged or incomplete.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
  });

  it.each([
    [0, 'This file is empty.'],
    [25 * 1024 * 1024 + 1, 'This file is larger than 25 MB.'],
  ])('refuses a file of %i bytes on the phone', async (sizeBytes, expectedMessage) => {
    const { device } = await renderField();
    device.pickers.queueFiles({ ...PHOTO, sizeBytes });

    await chooseFromGallery();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await device.files.store.listPaths()).toEqual([]);
  });

  it('takes no more files than its limit', async () => {
    mockEndpoint('post', '/media', UPLOADED_FILE);
    const { device, waitForUpload } = await renderField();
    device.pickers.queueFiles(PHOTO, PHOTO, PHOTO);

    await chooseFromGallery();

    await waitForUpload();
    expect(screen.getAllByRole('button', { name: 'Remove lunch.jpg' })).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Add receipt' })).toBeNull();
  });

  it('explains a denied camera permission', async () => {
    const { device } = await renderField();
    device.pickers.queueRefusal('camera_denied');

    await chooseFromGallery();

    expect(await screen.findByText(/allow it in Settings/)).toBeOnTheScreen();
  });
});

describe('an image', () => {
  const renderImage = (url: string) => renderSignedIn(<MediaImage file={{ url }} style={null} />);
  const getImageProps = () => screen.UNSAFE_getByType(Image).props;

  it('on another origin is requested without the token', async () => {
    await renderImage('https://other.test/media/1');

    expect(getImageProps().source).toBe('https://other.test/media/1');
  });

  it('without https is not requested', async () => {
    await renderImage('http://other.test/a.png');

    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it('that fails with an expired token is requested with a new one', async () => {
    await renderImage('/media/1');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR_MS);

    await act(() => getImageProps().onError());

    await waitFor(() =>
      expect(getImageProps().source).toMatchObject({
        uri: `${API_URL}/media/1`,
        headers: { Authorization: 'Bearer access-2' },
      }),
    );
  });

  it('that fails with a current token is not requested again', async () => {
    await renderImage('/media/1');

    await act(async () => getImageProps().onError());

    await waitFor(() => expect(screen.UNSAFE_queryByType(Image)).toBeNull());
  });
});

test('a file that the app cannot show is downloaded and shared under its name', async () => {
  mockEndpoint('get', '/media/1', { content: 'sheet' });
  const { device } = await renderSignedIn(<MediaGrid files={[UPLOADED_FILE]} />);

  await pressButton('Open plan.xlsx');

  await waitFor(() => expect(device.files.sharedFiles).toMatchObject([{ name: 'plan.xlsx' }]));
});

test('a PDF whose download failed opens on Retry', async () => {
  mockEndpoint('get', '/media/1', failWithNetworkError);
  await renderSignedIn(<PdfView file={{ url: '/media/1' }} label="Handbook" />);
  await screen.findByText('Couldn’t load this');
  mockEndpoint('get', '/media/1', { content: 'pdf' });

  await pressButton('Retry');

  expect(await screen.findByLabelText('Handbook')).toBeOnTheScreen();
});

test.each([
  ['https://example.com/form', [['https://example.com/form']]],
  ['rakan://payslips', []],
])("a PDF's link to %s opens %j", async (url, expectedCalls) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
  mockEndpoint('get', '/media/1', { content: 'pdf' });
  await renderSignedIn(<PdfView file={{ url: '/media/1' }} label="Handbook" />);

  fireEvent(await screen.findByLabelText('Handbook'), 'pressLink', url);

  expect(openUrl.mock.calls).toEqual(expectedCalls);
});
