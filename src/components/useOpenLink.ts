import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from './Toast';

const DOCUMENT_LINK_PATTERN = /^(https:\/\/|mailto:|tel:)\S/i;

/** In Markdown and PDFs a link's text hides its URL, so only these schemes are opened. */
export function isAllowedDocumentLink(url: string): boolean {
  return DOCUMENT_LINK_PATTERN.test(url);
}

/** Returns a function that opens a URL in another app, and reports when there is none. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ tone: 'danger', title: t('common.linkFailed') }));
  };
}
