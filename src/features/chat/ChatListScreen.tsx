import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/components/EmptyState';
import { DebouncedSearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { listChannelsInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';

import { ChannelRow } from './ChannelRow';
import { useSearch } from './useSearch';

export function ChatListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const query = useInfiniteQuery({
    ...listChannelsInfiniteOptions(search.request),
    ...search.queryOptions,
    // A socket event edits one row and thereby marks the whole cached list as fresh.
    staleTime: 0,
  });
  const newChat = {
    label: t('chat.newChat'),
    requiresNetwork: true,
    onPress: () => navigation.navigate('NewChat'),
  };
  const empty: EmptyStateProps = search.request
    ? {
        icon: 'search-outline',
        tone: 'neutral',
        title: t('chat.noMatch.title'),
        message: t('chat.noMatch.message'),
      }
    : {
        icon: 'chatbubbles-outline',
        title: t('chat.empty.title'),
        message: t('chat.empty.message'),
      };

  return (
    <Screen
      title={t('common.tabs.Chat')}
      hasBackButton={false}
      actions={<IconButton variant="primary" icon="create-outline" {...newChat} />}
      toolbar={<DebouncedSearchField label={t('chat.search')} onSearch={search.setTerm} />}
    >
      <PagedList
        query={query}
        renderItem={(channel) => <ChannelRow channel={channel} />}
        empty={{ ...empty, action: { icon: 'add', ...newChat } }}
      />
    </Screen>
  );
}
