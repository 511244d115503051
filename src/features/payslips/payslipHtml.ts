/** The A4 page that the phone prints for a payslip without a PDF of its own. */
import type { TFunction } from 'i18next';

import type { Formatters } from '@/i18n/formatters';
import { LANGUAGE_TAGS } from '@/i18n/locales';
import type { Money, PayLine, Payslip } from '@/services/generated/types.gen';
import { colorsByScheme, tonesByScheme } from '@/theme/tokens';

type Html = { markup: string };

function toMarkup(value: string | Html | Html[]): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value !== 'string') return value.markup;
  return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes each string, so that a name or label always stays text. */
function buildHtml(parts: TemplateStringsArray, ...values: (string | Html | Html[])[]): Html {
  return { markup: parts.map((part, index) => part + toMarkup(values[index] ?? '')).join('') };
}

const { text, muted, border, accent } = colorsByScheme.light;

// iOS ignores page margins, so the body's padding provides them on both platforms.
const STYLE_SHEET: Html = {
  markup: `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { padding: 48pt 52pt; color: ${text}; overflow-wrap: anywhere;
    font: 10.5pt/1.45 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24pt;
    padding-bottom: 14pt; border-bottom: 2pt solid ${accent}; }
  h1 { font-size: 22pt; line-height: 1.2; }
  header > p { max-width: 50%; font-size: 12pt; font-weight: 700; text-align: right; }
  header div p, dt, footer { color: ${muted}; }
  dl { display: grid; grid-template-columns: 1fr 1fr; gap: 10pt 24pt; margin: 20pt 0 8pt; }
  dt, footer { font-size: 9pt; }
  dd { font-weight: 600; }
  table { width: 100%; margin-top: 20pt; border-collapse: collapse; }
  tr, .net { break-inside: avoid; }
  th, td { padding: 6pt 0; text-align: left; border-bottom: 0.75pt solid ${border}; }
  th { border-color: ${text}; }
  tr > :last-child { padding-left: 16pt; text-align: right; white-space: nowrap;
    font-variant-numeric: tabular-nums; }
  .total td { border: 0; font-weight: 700; }
  .net { display: flex; justify-content: space-between; align-items: baseline; margin-top: 20pt;
    padding: 14pt 18pt; border-radius: 10pt; font-size: 12pt; font-weight: 700;
    background: ${tonesByScheme.light.accent.background}; }
  .net strong { color: ${tonesByScheme.light.accent.foreground}; font-size: 20pt; }
  footer { margin-top: 24pt; }`,
};

export function createPayslipHtml(payslip: Payslip, t: TFunction, formatters: Formatters): string {
  const { formatAmount, formatDate, formatMoney, getCompanyDate, locale } = formatters;
  const month = formatDate(payslip.period, 'monthYear');
  const facts = [
    [t('payslips.pdf.employee'), payslip.employeeName],
    [t('payslips.pdf.employeeNumber'), payslip.employeeNumber],
    [t('payslips.pdf.department'), payslip.dept],
    [t('payslips.pdf.issueDate'), formatDate(getCompanyDate(payslip.publishedAt), 'dayMonthYear')],
  ] as const;

  function buildTable(heading: string, lines: PayLine[], totalLabel: string, total: Money): Html {
    const rows = lines.map(
      ({ label, amount }) =>
        buildHtml`<tr><td>${label}</td><td>${formatAmount(amount.minorUnits)}</td></tr>`,
    );
    return buildHtml`<table>
      <tr><th>${heading}</th><th>${total.currency}</th></tr>
      ${rows}
      <tr class="total"><td>${totalLabel}</td><td>${formatAmount(total.minorUnits)}</td></tr>
    </table>`;
  }

  return buildHtml`<!doctype html>
<html lang="${LANGUAGE_TAGS[locale]}">
  <head>
    <meta charset="utf-8">
    <title>${t('payslips.payslip')} ${month}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header>
      <div>
        <h1>${t('payslips.payslip')}</h1>
        <p>${[month, payslip.title].filter(Boolean).join(' · ')}</p>
      </div>
      <p>${payslip.companyName}</p>
    </header>
    <dl>${facts.map(([label, value]) => buildHtml`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
    ${buildTable(t('payslips.earnings'), payslip.earnings, t('payslips.pdf.gross'), payslip.gross)}
    ${buildTable(t('payslips.deductions'), payslip.deductions, t('payslips.pdf.totalDeductions'), payslip.totalDeductions)}
    <p class="net">${t('payslips.netPay')} <strong>${formatMoney(payslip.net)}</strong></p>
    <footer>${t('payslips.pdf.footer')}</footer>
  </body>
</html>`.markup;
}
