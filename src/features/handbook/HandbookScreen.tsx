import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { Notice } from '@/components/Notice';
import { PillGroup } from '@/components/Pills';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { DocumentListItem } from '@/services/generated/types.gen';

import { DocumentRow } from './DocumentRow';
import { useAllDocuments, useDocumentSearch } from './useDocumentList';
import { useSavedDocuments } from './useSavedDocuments';

const listCategories = (items: DocumentListItem[]) => [
  ...new Set(items.map(({ category }) => category)),
];

type DocumentSectionsProps = {
  documents: DocumentListItem[];
  search: string;
  category: string | null;
  onShowAll: () => void;
};

function DocumentSections({ documents, search, category, onShowAll }: DocumentSectionsProps) {
  const { t } = useTranslation();
  const { savedDocuments } = useSavedDocuments();
  const { terms, matches, isTitlesOnly } = useDocumentSearch(search, documents);
  if (!matches) {
    return (
      <Skeleton>
        <SkeletonRows rowCount={3} />
      </Skeleton>
    );
  }

  const items = matches.filter((item) => category === null || item.category === category);
  return (
    <>
      {isTitlesOnly && <Notice tone="neutral" title={t('handbook.titlesOnly')} />}
      {items.length === 0 && (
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
      )}
      {listCategories(items).map((name) => (
        <Fragment key={name}>
          <SectionLabel label={name} />
          <RowCard>
            {items
              .filter((item) => item.category === name)
              .map((item) => (
                <DocumentRow
                  key={item.id}
                  item={item}
                  terms={terms}
                  savedVersion={savedDocuments?.find(({ id }) => id === item.id)?.version}
                />
              ))}
          </RowCard>
        </Fragment>
      ))}
    </>
  );
}

export function HandbookScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
  const search = useDebouncedValue(searchText);
  const query = useAllDocuments();
  const categories = listCategories(query.data ?? []);
  const category = categories.find((name) => name === selectedCategory) ?? null;

  function showAll() {
    setSearchText('');
    setSelectedCategory(null);
  }

  const toolbar = categories.length > 0 && (
    <>
      <SearchField label={t('handbook.search')} value={searchText} onChangeText={setSearchText} />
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
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query}>
          {(documents) =>
            documents.length > 0 ? (
              <DocumentSections
                documents={documents}
                search={search}
                category={category}
                onShowAll={showAll}
              />
            ) : (
              <EmptyState
                icon="book-outline"
                tone="warning"
                title={t('handbook.empty.title')}
                message={t('handbook.empty.message')}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
