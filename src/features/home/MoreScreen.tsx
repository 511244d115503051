import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { RowCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen, ScrollContent } from '@/components/Screen';
import { useEmployee } from '@/hooks/useEmployee';
import { useHome } from '@/hooks/useHome';

import { type Link, LinkSection } from './LinkSection';

const PERSONAL_LINKS: Link[] = [
  { route: 'Leave', icon: 'airplane-outline', tone: 'info' },
  { route: 'Claims', icon: 'receipt-outline', tone: 'warning' },
  { route: 'Payslips', icon: 'wallet-outline', tone: 'success' },
];

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const employee = useEmployee();
  const home = useHome().data;
  const isApprover = employee.role !== 'employee';
  const openRoute = (route: Link['route']) => navigation.navigate(route);

  const companyLinks: Link[] = [
    { route: 'Calendar', icon: 'calendar-outline', tone: 'accent' },
    {
      route: 'Announcements',
      icon: 'megaphone-outline',
      tone: 'pink',
      badgeCount: home?.announcements.unreadCount,
    },
    { route: 'Handbook', icon: 'book-outline', tone: 'warning' },
  ];
  const inboxLink: Link = {
    route: 'Notifications',
    icon: 'notifications-outline',
    tone: 'accent',
    badgeCount: home?.notifications.unreadCount,
  };
  const approverLinks: Link[] = [
    {
      route: 'Approvals',
      icon: 'checkmark-done-outline',
      tone: 'success',
      badgeCount: home && home.leave.pendingApprovalCount + home.claims.waitingCount,
    },
    {
      route: 'Team',
      icon: 'people-outline',
      tone: 'info',
      badgeCount:
        home && home.attendance.pendingCorrectionCount + home.attendance.unreviewedEventCount,
    },
  ];
  const adminLinks: Link[] = [
    {
      route: 'Reimbursements',
      icon: 'cash-outline',
      tone: 'success',
      badgeCount: home?.claims.toReimburseCount,
    },
  ];

  return (
    <Screen title={t('common.tabs.More')} hasBackButton={false}>
      <ScrollContent>
        <RowCard>
          <ListRow
            leading={<Avatar person={employee} size={52} />}
            title={employee.name}
            subtitle={`${employee.dept} · ${t('home.profileAndSettings')}`}
            onPress={() => navigation.navigate('Profile')}
          />
        </RowCard>
        <LinkSection
          label={t('home.sections.personal')}
          links={PERSONAL_LINKS}
          onOpen={openRoute}
        />
        <LinkSection label={t('home.sections.company')} links={companyLinks} onOpen={openRoute} />
        <LinkSection
          label={t(isApprover ? 'home.sections.inboxAndTeam' : 'home.sections.inbox')}
          links={isApprover ? [inboxLink, ...approverLinks] : [inboxLink]}
          onOpen={openRoute}
        />
        {employee.role === 'admin' && (
          <LinkSection label={t('home.sections.admin')} links={adminLinks} onOpen={openRoute} />
        )}
      </ScrollContent>
    </Screen>
  );
}
