import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { TextButton } from './Button';
import { Row } from './Stack';

type SectionLabelProps = { label: string; action?: { label: string; onPress: () => void } };

export function SectionLabel({ label, action }: SectionLabelProps) {
  return (
    <Row gap="md" style={action ? styles.withAction : styles.alone}>
      <AppText role="heading" variant="label" color="muted" style={styles.label}>
        {label}
      </AppText>
      {action && <TextButton {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  alone: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  // The action's 44-point touch target overlaps the gaps around the row.
  withAction: { paddingHorizontal: spacing.xs, marginTop: -6, marginBottom: -spacing.md },
  label: { flex: 1 },
  action: { alignItems: 'flex-end' },
});
