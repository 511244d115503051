import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { useEmployee } from '@/hooks/useEmployee';
import { useHome } from '@/hooks/useHome';

export function HomeScreen() {
  const employee = useEmployee();
  const home = useHome();
  return (
    <Screen title={employee.preferredName || employee.name} hasBackButton={false}>
      <ScrollContent onRefresh={home.refetch}>
        <QueryView query={home}>{() => null}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
