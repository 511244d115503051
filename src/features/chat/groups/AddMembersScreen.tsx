import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import {
  addGroupMembersMutation,
  listNonMembersInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';

import { CHAT_TAGS } from '../channelCache';
import { ColleaguePicker } from '../ColleaguePicker';
import { useSearch } from '../useSearch';

export function AddMembersScreen({ route }: StaticScreenProps<{ id: string }>) {
  const path = { id: route.params.id };
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invalidateChat = useInvalidateTags(CHAT_TAGS);
  const search = useSearch();
  const query = useInfiniteQuery({
    ...listNonMembersInfiniteOptions({ path, ...search.request }),
    ...search.queryOptions,
    initialPageParam: { path },
  });
  const addition = useMutation({ ...addGroupMembersMutation(), onSuccess: invalidateChat });

  return (
    <ColleaguePicker
      title={t('chat.group.addPeople')}
      hint={t('chat.group.addHint')}
      search={search}
      query={query}
      getSubmitLabel={() => t('chat.group.add')}
      onSubmit={(members) =>
        addition.mutate(
          { path, body: { memberIds: members.map(({ id }) => id) } },
          { onSuccess: () => navigation.goBack() },
        )
      }
      submission={addition}
    />
  );
}
