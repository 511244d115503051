import announcements from './announcements.json';
import approvals from './approvals.json';
import attendance from './attendance.json';
import auth from './auth.json';
import calendar from './calendar.json';
import chat from './chat.json';
import claims from './claims.json';
import clock from './clock.json';
import common from './common.json';
import handbook from './handbook.json';
import home from './home.json';
import leave from './leave.json';
import media from './media.json';
import moments from './moments.json';
import notifications from './notifications.json';
import payslips from './payslips.json';
import profile from './profile.json';

export const en = {
  announcements,
  approvals,
  attendance,
  auth,
  calendar,
  chat,
  claims,
  clock,
  common,
  handbook,
  home,
  leave,
  media,
  moments,
  notifications,
  payslips,
  profile,
};
