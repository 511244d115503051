import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryFallback } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { useToday } from '@/hooks/useNow';
import { useDevice } from '@/hooks/useServices';
import { createAttachment } from '@/services/AttachmentList';
import { getClaimOptions } from '@/services/generated/@tanstack/react-query.gen';

import { ClaimForm, type ClaimFormProps } from './ClaimForm';
import { convertDraftToValues, createEmptyValues } from './formValues';
import { useStoredInput } from './useUnsavedInput';

/** Opens the form once the input kept on the phone has been read. */
function RestoredClaimForm(props: Omit<ClaimFormProps, 'restoredInput' | 'onStartOver'>) {
  const savedId = props.isEditing ? props.savedInput.claimId : null;
  const stored = useStoredInput(savedId, { rerendersOnChange: false });
  const [resetCount, setResetCount] = useState(0);
  if (stored.value === undefined) return <Screen title={props.title}>{null}</Screen>;
  return (
    <ClaimForm
      {...props}
      key={resetCount}
      restoredInput={resetCount === 0 ? stored.value : null}
      onStartOver={() => setResetCount(resetCount + 1)}
    />
  );
}

export function NewClaimScreen() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const [claimId] = useState(() => system.createUuid());
  const values = createEmptyValues(useToday());
  return (
    <RestoredClaimForm
      title={t('claims.new')}
      savedInput={{ claimId, values, receipts: [] }}
      isEditing={false}
    />
  );
}

type EditClaimScreenProps = StaticScreenProps<{ id: string; showsErrors?: boolean }>;

export function EditClaimScreen({ route }: EditClaimScreenProps) {
  const { id, showsErrors } = route.params;
  const { t } = useTranslation();
  const query = useQuery(getClaimOptions({ path: { id } }));
  const draft = getVisibleData(query);
  const title = t('claims.form.editTitle');

  if (!draft) {
    return (
      <Screen title={title}>
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      </Screen>
    );
  }
  const savedInput = {
    claimId: id,
    values: convertDraftToValues(draft),
    receipts: draft.receipts.map(createAttachment),
  };
  return (
    <RestoredClaimForm title={title} savedInput={savedInput} isEditing showsErrors={showsErrors} />
  );
}
