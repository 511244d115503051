import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { InputBarScreen } from '@/components/form/InputBar';
import { DebouncedSearchField } from '@/components/form/SearchField';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { ScreenFooter } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import type { Colleague } from '@/services/generated/types.gen';
import type { PagedData } from '@/services/pagedData';
import { createStyles, radius, sizes, spacing } from '@/theme';

import type { Search } from './useSearch';

type SelectionProps = { colleagues: Colleague[]; onRemove: (colleague: Colleague) => void };

function Selection({ colleagues, onRemove }: SelectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.selection}
    >
      {colleagues.map((colleague) => (
        <Touchable
          key={colleague.id}
          aria-label={t('chat.picker.remove', { name: colleague.name })}
          onPress={() => onRemove(colleague)}
          style={styles.chip}
        >
          <AppText variant="smallStrong" tone="accent" numberOfLines={1} style={styles.chipLabel}>
            {colleague.name}
          </AppText>
          <Icon name="close" size={16} tone="accent" />
        </Touchable>
      ))}
    </ScrollView>
  );
}

type ColleaguePickerProps = {
  title: string;
  hint?: string;
  search: Search;
  query: UseInfiniteQueryResult<PagedData<Colleague>, unknown>;
  getSubmitLabel: (selectedCount: number) => string;
  onSubmit: (colleagues: Colleague[]) => void;
  submission: { isPending: boolean; error: unknown };
};

/** A screen for choosing one or more colleagues. The selection is kept across searches. */
export function ColleaguePicker(props: ColleaguePickerProps) {
  const { title, hint, search, query, getSubmitLabel, onSubmit, submission } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { getErrorMessage } = useErrorMessages('chat');
  const [selected, setSelected] = useState<Colleague[]>([]);
  const isSelected = ({ id }: Colleague) => selected.some((colleague) => colleague.id === id);

  function toggleColleague(colleague: Colleague) {
    // The latest choice comes first, where the scrolling row of chips shows it.
    setSelected(
      isSelected(colleague)
        ? selected.filter(({ id }) => id !== colleague.id)
        : [colleague, ...selected],
    );
  }

  const renderColleague = (colleague: Colleague) => (
    <Touchable
      role="checkbox"
      aria-checked={isSelected(colleague)}
      onPress={() => toggleColleague(colleague)}
    >
      <ListRow
        title={colleague.name}
        subtitle={colleague.dept}
        leading={<Avatar person={colleague} />}
        trailing={
          <Icon
            name={isSelected(colleague) ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected(colleague) ? 'accent' : 'controlBorder'}
            size={26}
          />
        }
      />
    </Touchable>
  );

  const footer = (
    <ScreenFooter>
      <Column fill gap="sm">
        {submission.error ? (
          <Notice isAlert tone="danger" title={getErrorMessage(submission.error)} />
        ) : null}
        {selected.length > 0 && (
          <View style={styles.selectionFrame}>
            <Selection colleagues={selected} onRemove={toggleColleague} />
          </View>
        )}
        <Button
          label={getSubmitLabel(selected.length)}
          requiresNetwork
          isDisabled={selected.length === 0}
          isBusy={submission.isPending}
          onPress={() => onSubmit(selected)}
        />
      </Column>
    </ScreenFooter>
  );

  return (
    <InputBarScreen
      title={title}
      toolbar={<DebouncedSearchField label={t('chat.picker.search')} onSearch={search.setTerm} />}
      footer={footer}
    >
      <PagedList
        query={query}
        header={hint && <Notice tone="info" title={hint} />}
        renderItem={renderColleague}
        empty={{
          icon: 'search-outline',
          tone: 'neutral',
          title: t('chat.picker.emptyTitle'),
          message: t('chat.picker.emptyMessage'),
        }}
      />
    </InputBarScreen>
  );
}

const useStyles = createStyles(({ tones }) => ({
  selectionFrame: { marginHorizontal: -spacing.lg },
  selection: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: tones.accent.background,
  },
  chipLabel: { flexShrink: 1 },
}));
