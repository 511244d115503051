import AsyncStorage from '@react-native-async-storage/async-storage';
import { failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { pressButton } from '@testing/interactions';
import { launchSignedInApp, restartApp, waitForQueries } from '@testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import type { Money, Payslip } from '@/services/generated/types.gen';

const createMoney = (minorUnits: number): Money => ({ minorUnits, currency: 'MYR' });

const PAYSLIP: Payslip = {
  id: 'payslip-1',
  employeeId: 'employee-1',
  employeeName: 'Nur Aisyah Rahman',
  employeeNumber: '00123',
  dept: 'Sales',
  companyName: 'Seri Maju',
  period: '2027-02',
  title: '',
  gross: createMoney(510_000),
  totalDeductions: createMoney(56_100),
  net: createMoney(453_900),
  earnings: [
    { label: 'Basic salary', amount: createMoney(520_000) },
    { label: 'Unpaid leave', amount: createMoney(-10_000) },
  ],
  deductions: [{ label: 'EPF', amount: createMoney(56_100) }],
  pdfUrl: null,
  publishedAt: '2027-02-25T10:00:00+08:00',
};

function openPayslip(changes: Partial<Payslip> = {}) {
  mockEndpoint('get', '/payslips/payslip-1', { ...PAYSLIP, ...changes });
  const { gross, totalDeductions, net } = PAYSLIP;
  mockEndpoint('get', '/payslips/years', [{ year: 2027, gross, totalDeductions, net }]);
  return launchSignedInApp({ path: 'payslips/payslip-1' });
}

describe('a withdrawn payslip', () => {
  const readCache = () => AsyncStorage.getItem('account:queryCache');

  async function cachePayslip() {
    const { services } = await openPayslip();
    await waitForQueries(services);
    await waitFor(async () => expect(await readCache()).toMatch(/Basic salary/));
    await waitFor(async () => expect(await readCache()).toMatch(/"year":2027/));
  }

  it('leaves the stored cache when opening it gives 404', async () => {
    await cachePayslip();
    mockEndpoint('get', '/payslips/payslip-1', refuseWith(404, 'not_found'));

    await restartApp({ path: 'payslips/payslip-1' });

    await waitFor(async () => expect(await readCache()).not.toMatch(/Basic salary/));
  });

  it('leaves the stored cache without being opened', async () => {
    await cachePayslip();
    mockEndpoint('get', '/payslips/years', []);

    await restartApp();

    await waitFor(async () => expect(await readCache()).not.toMatch(/Basic salary/));
  });
});

describe('a payslip', () => {
  it('shows a minus sign on deductions and negative earnings', async () => {
    await openPayslip();

    const amounts = (await screen.findAllByText(/^− /)).map(({ children }) => children[0]);

    expect(amounts).toEqual(['− 100.00', '− 561.00']);
  });

  it('keeps every amount hidden after a restart', async () => {
    await openPayslip();
    await pressButton('Hide amounts');

    await restartApp({ path: 'payslips/payslip-1' });

    await screen.findByText('Basic salary');
    expect(screen.queryByText(/\d\.\d\d/)).toBeNull();
  });

  it('prints HTML in a name, title or label as text', async () => {
    const markup = '<i>A & B</i>';
    const { device } = await openPayslip({
      employeeName: markup,
      companyName: markup,
      title: markup,
      deductions: [{ label: markup, amount: createMoney(56_100) }],
    });

    await pressButton('Share PDF');

    await waitFor(() => expect(device.files.sharedFiles).toHaveLength(1));
    const [html = ''] = device.printer.printedPages;
    expect(html).not.toContain('<i>');
    expect(html.match(/&#60;i&#62;A &#38; B&#60;\/i&#62;/g)).toHaveLength(4);
  });

  it('saves the uploaded PDF in place of a printed one', async () => {
    mockEndpoint('get', '/media/pdf-1', () => new Response('%PDF-'));
    const { device } = await openPayslip({ pdfUrl: '/media/pdf-1', title: 'Bonus' });

    await pressButton('Download PDF');

    await screen.findByText('Payslip saved');
    expect(device.files.savedFiles).toMatchObject([{ name: 'Payslip 2027-02 Bonus.pdf' }]);
    expect(device.printer.printedPages).toEqual([]);
  });

  it('reports a failed download', async () => {
    mockEndpoint('get', '/media/pdf-1', failWithNetworkError);
    await openPayslip({ pdfUrl: '/media/pdf-1' });

    await pressButton('Download PDF');

    expect(await screen.findByText('Couldn’t get the PDF')).toBeOnTheScreen();
  });
});
