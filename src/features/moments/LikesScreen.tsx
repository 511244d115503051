import type { StaticScreenProps } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { listPostLikersInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import { CURSOR_PAGING } from '@/services/queryClient';

import { useLivePosts } from './useLivePosts';

export function LikesScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...listPostLikersInfiniteOptions({ path: { id } }),
    ...CURSOR_PAGING,
    initialPageParam: { path: { id } },
    staleTime: 0,
  });
  useLivePosts(id);
  return (
    <Screen title={t('moments.likes.title')}>
      <PagedList
        query={query}
        renderItem={(liker) => (
          <ListRow title={liker.name} subtitle={liker.dept} leading={<Avatar person={liker} />} />
        )}
        empty={{ icon: 'heart-outline', tone: 'pink', title: t('moments.likes.empty') }}
      />
    </Screen>
  );
}
