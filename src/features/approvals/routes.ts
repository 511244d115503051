import { ApprovalsScreen } from './ApprovalsScreen';

export const approvalScreens = {
  Approvals: { screen: ApprovalsScreen, linking: 'approvals' },
};
