import { signIn } from '../support/phone';
import { captureQueryStates } from '../support/screenshots';
import { createEmployee } from '../support/server';
import { test } from '../support/test';

const RECORD_ID = '00000000-0000-4000-8000-000000000000';

/** The screens whose own spec captures their empty and filled states only. */
const SCREEN_PATHS = {
  approvals: '/approvals',
  'attendance-clock-event': `/clock-events/${RECORD_ID}`,
  'attendance-correction': `/corrections/${RECORD_ID}`,
  'attendance-corrections': '/corrections',
  'attendance-log': '/attendance?segment=log',
  'attendance-schedule': '/attendance',
  'attendance-team-review': '/team/review',
  claim: `/claims/${RECORD_ID}`,
  'leave-request': `/leave/${RECORD_ID}`,
  reimbursements: '/reimbursements',
};

for (const [name, path] of Object.entries(SCREEN_PATHS)) {
  test(`${name} while loading, failed and offline`, async ({ page }) => {
    await signIn(page, await createEmployee({ role: 'admin' }));
    await captureQueryStates(page, name, path);
  });
}
