import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listColleaguesInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { Colleague } from '@/services/generated/types.gen';

import { ColleaguePicker } from './ColleaguePicker';
import { useCreateChannel, useOpenThread } from './useCreateChannel';
import { useSearch } from './useSearch';

export function NewChatScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const query = useInfiniteQuery({
    ...listColleaguesInfiniteOptions(search.request),
    ...search.queryOptions,
  });
  const creation = useCreateChannel();
  const openThread = useOpenThread();

  function startChat(members: Colleague[]) {
    if (members.length > 1) navigation.navigate('NewGroup', { members });
    else creation.mutate({ memberIds: members.map(({ id }) => id) }, { onSuccess: openThread });
  }

  return (
    <ColleaguePicker
      title={t('chat.newChat')}
      search={search}
      query={query}
      getSubmitLabel={(count) => t(count > 1 ? 'chat.picker.nameGroup' : 'chat.picker.start')}
      onSubmit={startChat}
      submission={creation}
    />
  );
}
