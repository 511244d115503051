import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { Colleague } from '@/services/generated/types.gen';
import { listItems } from '@/services/pagedData';
import type { Page } from '@/services/queryClient';

import { Avatar } from '../Avatar';
import { Button, TextButton } from '../Button';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { PillGroup } from '../Pills';
import { ScreenFooter } from '../Screen';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { type ReviewScope, ScopeSwitch } from './ScopeSwitch';
import { type BulkApprovalOptions, useBulkApproval } from './useBulkApproval';

/** The query parameters of every GET /approvals/… list. */
export type ReviewFilter = { state: 'waiting' | 'decided'; scope: ReviewScope };

export const DEFAULT_REVIEW_FILTER: ReviewFilter = { state: 'waiting', scope: 'routed' };

const STATES = ['waiting', 'decided'] as const;
const AVATAR_SIZE = 42;

export type RequestSummary = { person: Colleague; subtitle: string; status?: ReactNode };

type ReviewListProps<Item> = BulkApprovalOptions & {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;
  filter: ReviewFilter;
  onFilterChange: (filter: ReviewFilter) => void;
  summarizeRequest: (item: Item) => RequestSummary;
  onOpen: (item: Item) => void;
};

type SelectableRowProps = RequestSummary & { isSelected: boolean; onToggle: () => void };

function SelectableRow({ person, isSelected, onToggle, ...rowProps }: SelectableRowProps) {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <ListRow
        {...rowProps}
        title={person.name}
        leading={
          <View style={styles.checkbox}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'accent' : 'controlBorder'}
              size={30}
            />
          </View>
        }
      />
    </Touchable>
  );
}

/** Waiting and decided requests, with an admin's scope and approval of several at once. */
export function ReviewList<Item extends { id: string }>(props: ReviewListProps<Item>) {
  const { query, filter, summarizeRequest, onOpen } = props;
  const { t } = useTranslation();
  const isWaiting = filter.state === 'waiting';
  const waitingIds = isWaiting ? listItems(query.data).map(({ id }) => id) : [];
  const bulk = useBulkApproval(waitingIds, props);
  const isAllSelected = bulk.selectedIds.length === waitingIds.length;
  useAndroidBack(bulk.isSelecting && !bulk.isApproving, () => bulk.setSelection(null));

  function changeFilter(changes: Partial<ReviewFilter>) {
    bulk.setSelection(null);
    props.onFilterChange({ ...filter, ...changes });
  }

  function renderRequest(item: Item) {
    const summary = summarizeRequest(item);
    return bulk.isSelecting ? (
      <SelectableRow
        {...summary}
        isSelected={bulk.selectedIds.includes(item.id)}
        onToggle={() => bulk.toggleRequest(item.id)}
      />
    ) : (
      <ListRow
        title={summary.person.name}
        subtitle={summary.subtitle}
        leading={<Avatar person={summary.person} size={AVATAR_SIZE} />}
        status={summary.status}
        onPress={() => onOpen(item)}
      />
    );
  }

  const header = (
    <>
      <Row wrap justify="space-between">
        <PillGroup
          wrap
          label={t('approvals.stateLabel')}
          choices={STATES.map((state) => ({ value: state, label: t(`approvals.states.${state}`) }))}
          value={filter.state}
          onChange={(state) => changeFilter({ state })}
        />
        {bulk.isSelecting && (
          <TextButton
            label={t(isAllSelected ? 'approvals.bulk.selectNone' : 'approvals.bulk.selectAll')}
            onPress={() => bulk.setSelection(isAllSelected ? [] : waitingIds)}
          />
        )}
        {!bulk.isSelecting && waitingIds.length > 1 && (
          <TextButton label={t('approvals.bulk.select')} onPress={() => bulk.setSelection([])} />
        )}
      </Row>
      <ScopeSwitch value={filter.scope} onChange={(scope) => changeFilter({ scope })} />
    </>
  );

  return (
    <Column fill>
      <PagedList
        query={query}
        header={header}
        renderItem={renderRequest}
        empty={{
          icon: isWaiting ? 'checkmark-done-outline' : 'file-tray-outline',
          tone: isWaiting ? 'success' : 'accent',
          title: t(`approvals.empty.${filter.state}.title`),
          message: t(`approvals.empty.${filter.state}.message`),
        }}
      />
      {bulk.isSelecting && (
        <ScreenFooter>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            isDisabled={bulk.isApproving}
            onPress={() => bulk.setSelection(null)}
          />
          <Button
            icon="checkmark-done"
            label={t('approvals.bulk.approve', { number: bulk.selectedIds.length })}
            requiresNetwork
            isBusy={bulk.isApproving}
            isDisabled={bulk.selectedIds.length === 0}
            onPress={bulk.approveSelection}
            style={styles.mainButton}
          />
        </ScreenFooter>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mainButton: { flex: 1 },
});
