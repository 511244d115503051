import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Linking } from 'react-native';

import { createI18n } from '@/i18n';

import { Markdown } from './Markdown';

const i18n = createI18n('en');

function renderMarkdown(text: string) {
  render(
    <I18nextProvider i18n={i18n}>
      <Markdown text={text} />
    </I18nextProvider>,
  );
}

describe('Markdown', () => {
  it.each(['https://example.com/a', 'mailto:hr@example.com', 'tel:+60322420188'])(
    'opens a link to %s',
    (url) => {
      const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
      renderMarkdown(`[Contact](${url})`);

      fireEvent.press(screen.getByRole('link', { name: 'Contact' }));

      expect(openUrl).toHaveBeenLastCalledWith(url);
    },
  );

  it.each(['http://example.com', 'rakan://payslips', 'sms:123', 'file:///a', '/media/1'])(
    'does not link to %s',
    (url) => {
      renderMarkdown(`[Contact](${url})`);

      expect(screen.getByText(/Contact/)).toBeOnTheScreen();
      expect(screen.queryByRole('link')).toBeNull();
    },
  );

  it('shows HTML as text', () => {
    renderMarkdown('<b>Bold</b>');

    expect(screen.getByText('<b>Bold</b>')).toBeOnTheScreen();
  });

  it('gives a heading its role', () => {
    renderMarkdown('## Annual *leave*');

    expect(screen.getByRole('heading', { name: 'Annual leave' })).toBeOnTheScreen();
  });

  it('numbers a list that is nested in a bulleted one', () => {
    renderMarkdown('- Steps\n\n  3. Apply\n  4. Wait');

    const markers = screen.getAllByText(/^(•|\d\.)$/).map(({ children }) => children[0]);

    expect(markers).toEqual(['•', '3.', '4.']);
  });

  it('aligns a table column', () => {
    renderMarkdown('| Item | Limit |\n|---|--:|\n| Hotel | 220.00 |');

    expect(screen.getByText('220.00')).toHaveStyle({ textAlign: 'right' });
  });
});
