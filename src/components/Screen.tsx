import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { ScreenTitle } from './ScreenTitle';
import { Column, Row } from './Stack';
import { useRefreshControl } from './useRefreshControl';

export type ScreenProps = {
  /** A string is set as the heading. Without a title the screen has no header. */
  title?: ReactNode;
  /** Tab screens have no back button. */
  hasBackButton?: boolean;
  actions?: ReactNode;
  /** Stays between the header and the scrolling content: a SegmentedControl or SearchField. */
  toolbar?: ReactNode;
  /** A ScreenFooter. */
  footer?: ReactNode;
  children: ReactNode;
};

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />;
}

/** The frame of every screen: safe areas, the Offline banner and the header. It does not scroll. */
export function Screen(props: ScreenProps) {
  const { title, hasBackButton = true, actions, toolbar, footer, children } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isOnline = useIsOnline();

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {!isOnline && <OfflineBanner />}
      {title !== undefined && (
        <Row gap="md" style={styles.header}>
          {hasBackButton && <BackButton />}
          <Column fill>{typeof title === 'string' ? <ScreenTitle title={title} /> : title}</Column>
          {actions ? <Row gap="sm">{actions}</Row> : null}
        </Row>
      )}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <Column fill>{children}</Column>
      {footer}
    </View>
  );
}

type ScrollContentProps = { onRefresh?: () => Promise<unknown>; children: ReactNode };

/** Scrolling page content with the standard padding and gap. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** A fixed row of buttons. Give each `style={{ flex: 1 }}`, or another share of the width. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Row gap="md" align="stretch" style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
