import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, TextButton } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormScreen } from '@/components/form/FormScreen';
import { AttachmentField } from '@/components/media/AttachmentField';
import { useAttachments } from '@/components/media/useAttachments';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useFormErrors } from '@/hooks/useFormErrors';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DuplicateNotices } from '../DuplicateNotices';
import { ExpenseFields } from './ExpenseFields';
import {
  type ClaimFormValues,
  findErrorCodes,
  findReceiptError,
  MAX_RECEIPT_COUNT,
  type SaveIntent,
} from './formValues';
import { MileageFields } from './MileageFields';
import { useSaveClaim } from './useSaveClaim';
import { type ClaimInput, useUnsavedInput } from './useUnsavedInput';

const KINDS = ['expense', 'mileage'] as const;

export type ClaimFormProps = {
  title: string;
  /** The server's draft, or an empty form. Read once, like `restoredInput`. */
  savedInput: ClaimInput;
  /** What the user had entered when the form last closed unsaved. */
  restoredInput: ClaimInput | null;
  isEditing: boolean;
  /** Marks at once what a submission lacks. */
  showsErrors?: boolean;
  onStartOver: () => void;
};

export function ClaimForm(props: ClaimFormProps) {
  const { title, savedInput, isEditing, showsErrors } = props;
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const { translateCode } = useErrorMessages('claims');
  const [restoredInput] = useState(props.restoredInput);
  const [initialInput] = useState(restoredInput ?? savedInput);
  // With `onChange`, editing a field clears the error that was set on it.
  const form = useForm({ defaultValues: initialInput.values, mode: 'onChange' });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { errors } = useFormState({ control: form.control });
  const attachments = useAttachments({ initialItems: initialInput.receipts });
  // A new object for each press of a button, so that each press checks the fields again.
  const [attempt, setAttempt] = useState<{ intent: SaveIntent } | null>(
    showsErrors ? { intent: 'submit' } : null,
  );

  const { claimId } = initialInput;
  const receipts = attachments.items;
  const unsavedInput = useUnsavedInput({ form, claimId, receipts, savedInput, isSaved: isEditing });
  const onError = useFormErrors(form, 'claims');
  const saving = useSaveClaim({ title, claimId, attachments, unsavedInput, isEditing, onError });
  const isConnected = isOnline && !saving.hasConnectionError;

  const findCodes = (intent: SaveIntent) =>
    findErrorCodes(form.getValues(), { intent, receiptCount: receipts.length });

  const showFieldErrors = useEffectEvent(() => {
    const { receiptUrls, ...fieldCodes } = attempt ? findCodes(attempt.intent) : {};
    form.clearErrors();
    Object.entries(fieldCodes).forEach(([name, code], index) => {
      const error = { message: translateCode(code) };
      const shouldFocus = index === 0 && !receiptUrls;
      form.setError(name as keyof ClaimFormValues, error, { shouldFocus });
    });
  });
  useEffect(() => showFieldErrors(), [attempt, i18n.language]);

  function validateAndSave(intent: SaveIntent) {
    setAttempt({ intent });
    if (Object.keys(findCodes(intent)).length === 0) saving.saveClaim({ intent });
  }

  function changeKind(newKind: ClaimFormValues['kind']) {
    setAttempt(null);
    form.setValue('kind', newKind);
  }

  const isExpense = kind === 'expense';
  const receiptCode =
    attempt?.intent === 'submit' ? findReceiptError(kind, receipts.length) : undefined;

  /** The footer's message, because an invalid field may be scrolled out of view. */
  function summarizeErrors(): string | undefined {
    const errorCount = Object.keys(errors).length + (receiptCode ? 1 : 0);
    if (errors.root) return errors.root.message;
    if (errors.category && errorCount === 1) return errors.category.message;
    return errorCount > 0 ? t('claims.form.hasErrors') : undefined;
  }

  const receiptField = (
    <AttachmentField
      label={t(isExpense ? 'claims.fields.receipts' : 'claims.fields.optionalReceipts')}
      addLabel={t('claims.form.addReceipt')}
      error={receiptCode && translateCode(receiptCode)}
      attachments={attachments}
      limit={MAX_RECEIPT_COUNT}
      sources={['camera', 'gallery', 'pdf']}
    />
  );

  const getButtonProps = (intent: SaveIntent) => ({
    requiresNetwork: true,
    isBusy: saving.pendingIntent === intent,
    isDisabled: saving.pendingIntent !== null && saving.pendingIntent !== intent,
    onPress: () => validateAndSave(intent),
  });

  return (
    <FormScreen
      title={title}
      isSaving={saving.pendingIntent !== null}
      error={summarizeErrors()}
      // Without a connection nothing can be saved, so leaving keeps the input without a prompt.
      hasUnsavedChanges={unsavedInput.hasChanges && isConnected && !saving.pendingIntent}
      onDiscard={unsavedInput.clearStoredInput}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('claims.form.saveDraft')}
            {...getButtonProps('draft')}
          />
          <Button
            label={t('claims.form.submit')}
            style={{ flex: 1 }}
            {...getButtonProps('submit')}
          />
        </>
      }
    >
      {!isConnected && (
        <Notice tone="info" icon="phone-portrait-outline" title={t('claims.form.offline')} />
      )}
      {restoredInput && unsavedInput.hasChanges && (
        <Notice
          tone="accent"
          icon="refresh-outline"
          title={t('claims.form.restored')}
          trailing={<TextButton label={t('claims.form.startOver')} onPress={props.onStartOver} />}
        />
      )}
      <SegmentedControl
        label={t('claims.fields.kind')}
        choices={KINDS.map((value) => ({ value, label: t(`claims.kinds.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      {isExpense && receiptField}
      {isExpense ? <ExpenseFields form={form} /> : <MileageFields form={form} />}
      {!isExpense && receiptField}
      <ConfirmSheet
        isOpen={saving.duplicateWarnings.length > 0}
        onClose={saving.dismissWarnings}
        icon="copy-outline"
        tone="warning"
        title={t('claims.form.duplicateTitle')}
        message={t('claims.form.duplicateMessage')}
        confirm={{
          label: t('claims.form.submitAnyway'),
          requiresNetwork: true,
          onPress: () => saving.saveClaim({ intent: 'submit', ignoresDuplicates: true }),
        }}
        cancelLabel={t('common.discard.cancel')}
      >
        <DuplicateNotices warnings={saving.duplicateWarnings} />
      </ConfirmSheet>
    </FormScreen>
  );
}
