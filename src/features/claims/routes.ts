import { FORM_SCREEN_OPTIONS } from '@/components/form/FormScreen';

import { ClaimsScreen } from './ClaimsScreen';
import { ClaimScreen } from './detail/ClaimScreen';
import { EditClaimScreen, NewClaimScreen } from './form/ClaimFormScreens';
import { ReimbursementsScreen } from './ReimbursementsScreen';

export const claimScreens = {
  Claims: { screen: ClaimsScreen, linking: 'claims' },
  NewClaim: { screen: NewClaimScreen, linking: 'claims/new', options: FORM_SCREEN_OPTIONS },
  Claim: { screen: ClaimScreen, linking: 'claims/:id' },
  EditClaim: { screen: EditClaimScreen, linking: 'claims/:id/edit', options: FORM_SCREEN_OPTIONS },
  Reimbursements: { screen: ReimbursementsScreen, linking: 'reimbursements' },
};
