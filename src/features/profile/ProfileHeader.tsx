import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button, TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { MediaSourceSheet } from '@/components/media/MediaSourceSheet';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import type { PickedFile } from '@/device/pickers';
import { useEmployee } from '@/hooks/useEmployee';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { getErrorCode } from '@/services/apiErrors';
import { isRetryableUploadError, uploadFile } from '@/services/uploads';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { useSaveProfile } from './useSaveProfile';

/** The mutation's variable is the new photo, or null to remove the current one. */
function usePhotoChange() {
  const { t } = useTranslation();
  const services = useServices();
  const saveProfile = useSaveProfile();
  return useMutation({
    async mutationFn(photo: PickedFile | null) {
      await saveProfile({ photoUrl: photo && (await uploadFile(services, photo)).url });
    },
    onSuccess: (_result, photo) =>
      showToast({ title: t(photo ? 'profile.photo.saved' : 'profile.photo.removed') }),
  });
}

export function ProfileHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const employee = useEmployee();
  const isOnline = useIsOnline();
  const { getErrorMessage } = useErrorMessages('media');
  const [isChoosing, setIsChoosing] = useState(false);
  const photoChange = usePhotoChange();

  function removePhoto() {
    setIsChoosing(false);
    photoChange.mutate(null);
  }

  return (
    <>
      <Card style={styles.card}>
        <Touchable
          aria-label={t('profile.photo.change')}
          aria-busy={photoChange.isPending}
          disabled={!isOnline || photoChange.isPending}
          onPress={() => setIsChoosing(true)}
        >
          <Avatar person={employee} size={92} />
          {isOnline && (
            <View style={styles.badge}>
              {photoChange.isPending ? (
                <ActivityIndicator aria-hidden color={colors.onAccent} />
              ) : (
                <Icon name="camera" size={16} color="onAccent" />
              )}
            </View>
          )}
        </Touchable>
        <Column style={styles.texts}>
          <AppText variant="heading" align="center">
            {employee.name}
          </AppText>
          <AppText variant="small" color="muted" align="center">
            {employee.email}
          </AppText>
        </Column>
      </Card>
      {photoChange.isError && (
        <Notice
          isAlert
          tone="danger"
          title={t('profile.photo.failed')}
          message={getErrorMessage(photoChange.error)}
          trailing={
            isRetryableUploadError(getErrorCode(photoChange.error)) && (
              <TextButton
                label={t('common.retry')}
                onPress={() => photoChange.mutate(photoChange.variables)}
              />
            )
          }
        />
      )}
      <MediaSourceSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('profile.photo.title')}
        sources={['camera', 'gallery']}
        limit={1}
        isSquareCrop
        onPick={([photo]) => photo && photoChange.mutate(photo)}
      >
        {employee.photoUrl ? (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('profile.photo.remove')}
            onPress={removePhoto}
          />
        ) : null}
      </MediaSourceSheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  texts: { alignSelf: 'stretch', gap: 2 },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
