import { render } from '@testing-library/react-native';

import { NativePdfViewer } from './NativePdfViewer';

jest.mock('react-native-pdf', () => ({ __esModule: true, default: jest.fn(() => null) }));

const Pdf = jest.requireMock('react-native-pdf').default;

function renderViewer() {
  const onPositionChange = jest.fn();
  const onPressLink = jest.fn();
  render(
    <NativePdfViewer
      uri="file:///document/account/offline/1"
      accessibilityLabel="Handbook"
      onPositionChange={onPositionChange}
      onPressLink={onPressLink}
      onError={jest.fn()}
    />,
  );
  return { onPositionChange, onPressLink, pdfProps: Pdf.mock.lastCall[0] };
}

test('the local file is shown, and untrusted certificates are not accepted', () => {
  expect(renderViewer().pdfProps).toMatchObject({
    source: { uri: 'file:///document/account/offline/1' },
    trustAllCerts: false,
  });
});

test('the page position is reported after loading and after scrolling', () => {
  const { onPositionChange, pdfProps } = renderViewer();

  pdfProps.onLoadComplete(12);
  pdfProps.onPageChanged(3, 12);

  expect(onPositionChange.mock.calls).toEqual([
    [{ pageNumber: 1, pageCount: 12 }],
    [{ pageNumber: 3, pageCount: 12 }],
  ]);
});

test('a tapped link is reported', () => {
  const { onPressLink, pdfProps } = renderViewer();

  pdfProps.onPressLink('https://example.com/form');

  expect(onPressLink).toHaveBeenCalledWith('https://example.com/form');
});
