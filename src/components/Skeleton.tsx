import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, spacing, useTheme } from '@/theme';

import { RowCard } from './Card';
import { Column, Row } from './Stack';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Wraps SkeletonBlocks and SkeletonRows arranged in the shape of the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = { height: number; width?: DimensionValue; borderRadius?: number };

export function SkeletonBlock({ height, width, borderRadius = radius.card }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius, backgroundColor: colors.border }} />;
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <RowCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={{ padding: spacing.lg, paddingVertical: spacing.md }}>
          <SkeletonBlock height={42} width={42} borderRadius={radius.input} />
          <Column fill gap="sm">
            <SkeletonBlock height={13} width={index % 2 === 0 ? '65%' : '50%'} />
            <SkeletonBlock height={11} width="35%" />
          </Column>
        </Row>
      ))}
    </RowCard>
  );
}

/** In the shape of a RowCard of DetailRows. */
export function SkeletonDetailRows({ rowCount }: { rowCount: number }) {
  return (
    <RowCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} justify="space-between" style={{ padding: spacing.lg }}>
          <SkeletonBlock height={13} width={index % 2 === 0 ? '40%' : '30%'} />
          <SkeletonBlock height={13} width="20%" />
        </Row>
      ))}
    </RowCard>
  );
}
