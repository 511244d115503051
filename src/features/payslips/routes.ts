import { PayslipScreen } from './PayslipScreen';
import { PayslipsScreen } from './PayslipsScreen';

export const payslipScreens = {
  Payslips: { screen: PayslipsScreen, linking: 'payslips' },
  Payslip: { screen: PayslipScreen, linking: 'payslips/:id' },
};
