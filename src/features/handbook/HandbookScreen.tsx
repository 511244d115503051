import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { DebouncedSearchField } from '@/components/form/SearchField';
import { Notice } from '@/components/Notice';
import { PillGroup } from '@/components/Pills';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import type { DocumentListItem } from '@/services/generated/types.gen';
import { radius } from '@/theme';

import { DocumentRow } from './DocumentRow';
import { useAllDocuments, useDocumentSearch } from './useDocumentList';
import { useSavedDocuments } from './useSavedDocuments';

const SKELETON = (
  <>
    <SkeletonBlock height={46} borderRadius={radius.input} />
    <Row gap="sm">
      {[48, 72, 120].map((width) => (
        <SkeletonBlock key={width} height={38} width={width} />
      ))}
    </Row>
    <SkeletonRows />
  </>
);

const listCategories = (items: DocumentListItem[]) => [
  ...new Set(items.map(({ category }) => category)),
];

type DocumentListProps = {
  documents: DocumentListItem[];
  search: string;
  category: string | null;
  onShowAll: () => void;
  onRefresh: () => Promise<unknown>;
};

function DocumentList({ documents, search, category, onShowAll, onRefresh }: DocumentListProps) {
  const { t } = useTranslation();
  const { savedDocuments } = useSavedDocuments();
  const { terms, matches, isTitlesOnly } = useDocumentSearch(search, documents);
  const items =
    matches &&
    (category === null ? listCategories(matches) : [category]).flatMap((name) =>
      matches.filter((item) => item.category === name),
    );

  return (
    <CardList
      items={items}
      getSectionLabel={(item) => item.category}
      renderItem={(item) => (
        <DocumentRow
          item={item}
          terms={terms}
          savedVersion={savedDocuments?.find(({ id }) => id === item.id)?.version}
        />
      )}
      header={isTitlesOnly && <Notice tone="neutral" title={t('handbook.titlesOnly')} />}
      onRefresh={onRefresh}
      ListEmptyComponent={
        items ? (
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('handbook.noResults.title')}
            message={t('handbook.noResults.message')}
            action={{
              variant: 'secondary',
              label: t('handbook.noResults.action'),
              onPress: onShowAll,
            }}
          />
        ) : (
          <Skeleton>
            <SkeletonRows rowCount={3} />
          </Skeleton>
        )
      }
    />
  );
}

export function HandbookScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  // A new key clears the text that the field holds.
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
  const query = useAllDocuments();
  const categories = listCategories(query.data ?? []);
  const category = categories.find((name) => name === selectedCategory) ?? null;

  function showAll() {
    setSearchFieldKey(searchFieldKey + 1);
    setSelectedCategory(null);
  }

  const toolbar = categories.length > 0 && (
    <>
      <DebouncedSearchField
        key={searchFieldKey}
        label={t('handbook.search')}
        onSearch={setSearch}
      />
      {categories.length > 1 && (
        <PillGroup
          label={t('handbook.category')}
          choices={[
            { value: null, label: t('handbook.allCategories') },
            ...categories.map((name) => ({ value: name, label: name })),
          ]}
          value={category}
          onChange={setSelectedCategory}
        />
      )}
    </>
  );

  return (
    <Screen title={t('handbook.title')} toolbar={toolbar}>
      {query.data?.length ? (
        <DocumentList
          documents={query.data}
          search={search}
          category={category}
          onShowAll={showAll}
          onRefresh={query.refetch}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <QueryView query={query} skeleton={SKELETON}>
            {() => (
              <EmptyState
                icon="book-outline"
                tone="warning"
                title={t('handbook.empty.title')}
                message={t('handbook.empty.message')}
              />
            )}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
