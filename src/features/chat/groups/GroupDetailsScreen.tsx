import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { RowCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { getVisibleData } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { useEmployee } from '@/hooks/useEmployee';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import {
  leaveGroupMutation,
  listChannelMembersInfiniteOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import type { Channel } from '@/services/generated/types.gen';
import { CURSOR_PAGING } from '@/services/queryClient';

import { ChannelAvatar } from '../ChannelAvatar';
import { forgetChannel } from '../channelCache';
import { useChannel } from '../useChannel';

type LeaveSheetProps = { group: Channel; isOpen: boolean; onClose: () => void };

function LeaveSheet({ group, isOpen, onClose }: LeaveSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { getErrorMessage } = useErrorMessages('chat');
  const departure = useMutation({
    ...leaveGroupMutation(),
    onSuccess() {
      onClose();
      navigation.dispatch(StackActions.popToTop());
      forgetChannel(queryClient, group.id);
    },
  });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      icon="exit-outline"
      tone="danger"
      title={t('chat.group.leaveTitle', { name: group.name })}
      message={t('chat.group.leaveMessage')}
      confirm={{
        label: t('chat.group.leaveConfirm'),
        variant: 'danger',
        requiresNetwork: true,
        isBusy: departure.isPending,
        onPress: () => departure.mutate({ path: { id: group.id } }),
      }}
    >
      {departure.error && <Notice isAlert tone="danger" title={getErrorMessage(departure.error)} />}
    </ConfirmSheet>
  );
}

function GroupHeader({ group }: { group: Channel }) {
  const { id, name, memberCount } = group;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <Column gap="xl">
      <Column align="center" gap="md">
        <ChannelAvatar channel={group} size={76} />
        <Column>
          <AppText role="heading" variant="heading" align="center">
            {name}
          </AppText>
          <AppText color="muted" align="center">
            {t('chat.memberCount', { count: memberCount })}
          </AppText>
        </Column>
      </Column>
      <RowCard>
        <ListRow
          title={t('chat.group.addPeople')}
          leading={<IconTile icon="person-add-outline" />}
          onPress={() => navigation.navigate('AddMembers', { id })}
        />
        <ListRow
          title={t('chat.group.rename')}
          leading={<IconTile icon="create-outline" />}
          onPress={() => navigation.navigate('RenameGroup', { id, name })}
        />
        <ListRow
          title={t('chat.group.leave')}
          titleTone="danger"
          leading={<IconTile icon="exit-outline" tone="danger" />}
          trailing={null}
          onPress={() => setIsLeaving(true)}
        />
      </RowCard>
      <LeaveSheet group={group} isOpen={isLeaving} onClose={() => setIsLeaving(false)} />
    </Column>
  );
}

export function GroupDetailsScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const viewerId = useEmployee().id;
  const group = getVisibleData(useChannel(id));
  const members = useInfiniteQuery({
    ...listChannelMembersInfiniteOptions({ path: { id } }),
    ...CURSOR_PAGING,
    initialPageParam: { path: { id } },
  });

  return (
    <Screen title={t('chat.group.details')}>
      <PagedList
        query={members}
        header={group && !group.peer && <GroupHeader group={group} />}
        getSectionLabel={() => t('chat.group.members')}
        renderItem={(member) => (
          <ListRow
            title={member.name}
            subtitle={member.dept}
            leading={<Avatar person={member} />}
            trailing={
              member.id === viewerId ? <Chip tone="neutral" label={t('chat.you')} /> : undefined
            }
          />
        )}
        empty={{ icon: 'people-outline', title: t('chat.picker.emptyTitle') }}
      />
    </Screen>
  );
}
