import { useTranslation } from 'react-i18next';

import { useSpokenChange } from '@/hooks/useSpokenMessage';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

type PeriodSwitcherProps = {
  label: string;
  onStep: (step: -1 | 1) => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
};

export function PeriodSwitcher(props: PeriodSwitcherProps) {
  const { label, onStep, hasPrevious = true, hasNext = true } = props;
  const { t } = useTranslation();
  useSpokenChange(label);
  return (
    <Row>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('common.previous')}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {/* Unlike `fill`, this lets a label in large text widen a content-sized parent. */}
      <Column style={{ flexGrow: 1, flexShrink: 1 }}>
        <AppText variant="bodyStrong" align="center">
          {label}
        </AppText>
      </Column>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('common.next')}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
