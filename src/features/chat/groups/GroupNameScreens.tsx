import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/TextField';
import { useFailureToast } from '@/components/form/useFailureToast';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useEmployee } from '@/hooks/useEmployee';
import { useFormErrors } from '@/hooks/useFormErrors';
import { useInvalidateTags } from '@/hooks/useInvalidateTags';
import { useDevice } from '@/hooks/useServices';
import { renameGroupMutation } from '@/services/generated/@tanstack/react-query.gen';
import type { Colleague } from '@/services/generated/types.gen';
import { countCharacters } from '@/utils/text';

import { CHAT_TAGS } from '../channelCache';
import { useCreateChannel, useOpenThread } from '../useCreateChannel';

const MAX_NAME_LENGTH = 60;

type GroupNameFormProps = {
  title: string;
  submitLabel: string;
  initialName?: string;
  saveName: (name: string) => Promise<unknown>;
  /** The mutation that `saveName` starts. */
  saving: { isPending: boolean; isSuccess: boolean };
  closeSavedScreen?: () => void;
  children?: ReactNode;
};

function GroupNameForm({
  title,
  submitLabel,
  initialName = '',
  saveName,
  saving,
  closeSavedScreen,
  children,
}: GroupNameFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: initialName } });
  const { errors, isDirty } = useFormState({ control: form.control });
  const showErrors = useFormErrors(form, 'chat');
  const showFailureToast = useFailureToast(title, 'chat');
  const submitForm = form.handleSubmit(({ name }) =>
    saveName(name.trim()).catch((error: unknown) => {
      showErrors(error);
      showFailureToast(error);
    }),
  );

  function validateName(name: string): string | undefined {
    const length = countCharacters(name);
    if (length === 0) return t('common.errors.required');
    return length > MAX_NAME_LENGTH
      ? t('chat.group.nameTooLong', { limit: MAX_NAME_LENGTH })
      : undefined;
  }

  return (
    <FormScreen
      title={title}
      error={errors.root?.message}
      isSaving={saving.isPending}
      isSaved={saving.isSuccess}
      hasUnsavedChanges={isDirty}
      closeSavedScreen={closeSavedScreen}
      buttons={
        <Button
          label={submitLabel}
          requiresNetwork
          isBusy={saving.isPending}
          onPress={submitForm}
          style={{ flex: 1 }}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={{ validate: validateName }}
        label={t('chat.group.name')}
        icon="people-outline"
        autoFocus
        returnKeyType="done"
      />
      {children}
    </FormScreen>
  );
}

export function NewGroupScreen({ route }: StaticScreenProps<{ members: Colleague[] }>) {
  const { members } = route.params;
  const { t } = useTranslation();
  const employee = useEmployee();
  const { system } = useDevice();
  const creation = useCreateChannel();
  const openThread = useOpenThread();
  const [id] = useState(() => system.createUuid());

  return (
    <GroupNameForm
      title={t('chat.group.new')}
      submitLabel={t('chat.group.create')}
      saving={creation}
      closeSavedScreen={() => creation.data && openThread(creation.data)}
      saveName={(name) =>
        creation.mutateAsync({ id, name, memberIds: members.map((member) => member.id) })
      }
    >
      <SectionLabel label={t('chat.memberCount', { count: members.length + 1 })} />
      <RowCard>
        {[employee, ...members].map((member) => (
          <ListRow
            key={member.id}
            title={member.name}
            subtitle={member.dept}
            leading={<Avatar person={member} />}
          />
        ))}
      </RowCard>
    </GroupNameForm>
  );
}

export function RenameGroupScreen({ route }: StaticScreenProps<{ id: string; name: string }>) {
  const { id, name: initialName } = route.params;
  const { t } = useTranslation();
  const invalidateChat = useInvalidateTags(CHAT_TAGS);
  const renaming = useMutation({ ...renameGroupMutation(), onSuccess: invalidateChat });

  return (
    <GroupNameForm
      title={t('chat.group.rename')}
      submitLabel={t('common.save')}
      initialName={initialName}
      saving={renaming}
      saveName={(name) => renaming.mutateAsync({ path: { id }, body: { name } })}
    />
  );
}
