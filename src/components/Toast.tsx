import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createStyles, radius, spacing } from '@/theme';

import { Notice, type NoticeProps } from './Notice';

type ToastOptions = Pick<NoticeProps, 'title' | 'message' | 'icon' | 'onPress'> &
  Partial<Pick<NoticeProps, 'tone'>>;

/** Shows a result above every screen. `tone` defaults to `success`. */
export function showToast(options: ToastOptions): void {
  Toast.show({ type: 'notice', props: options });
}

function ToastNotice({ props, isVisible, hide }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const { tone = 'success', onPress } = props;
  if (!isVisible) return null;

  function handlePress() {
    hide();
    onPress?.();
  }

  return (
    <View style={styles.toast}>
      <Notice {...props} tone={tone} isAlert onPress={onPress && handlePress} />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { notice: (params) => <ToastNotice {...params} /> };

/** Toasts appear below the header, so that they cover none of its buttons. */
const HEADER_HEIGHT = 64;

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const toast = (
    <Toast config={TOAST_CONFIG} topOffset={top + HEADER_HEIGHT} visibilityTime={3000} />
  );
  // On iOS a native modal screen covers the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radius.button,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
