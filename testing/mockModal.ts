/** React Native's own Jest mock of Modal never calls `onDismiss`. */
import { createElement, useEffect, useEffectEvent, useRef } from 'react';
import type { ModalProps } from 'react-native';

let deferredDismissals: (() => void)[] | null = null;

/** Keeps each dismissal in progress until the returned function is called. */
export function deferModalDismissal(): () => void {
  const callbacks: (() => void)[] = [];
  deferredDismissals = callbacks;
  return () => {
    deferredDismissals = null;
    callbacks.forEach((onDismiss) => onDismiss());
  };
}

function reportDismissal(onDismiss: () => void): void {
  if (deferredDismissals) deferredDismissals.push(onDismiss);
  else onDismiss();
}

export function MockModal({ visible = true, onDismiss, ...props }: ModalProps) {
  const wasVisible = useRef(visible);
  const handleDismissal = useEffectEvent(() => onDismiss && reportDismissal(onDismiss));
  useEffect(() => {
    if (wasVisible.current && !visible) handleDismissal();
    wasVisible.current = visible;
  }, [visible]);
  return visible ? createElement('Modal', props) : null;
}
