import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { RowCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen, ScrollContent } from '@/components/Screen';
import { useEmployee } from '@/hooks/useEmployee';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const employee = useEmployee();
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
      </ScrollContent>
    </Screen>
  );
}
