import { useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Pill, PillGroup } from '@/components/Pills';
import { Column, Row } from '@/components/Stack';

import { CANNED_PUSH_TYPES, createCannedPush } from './cannedPushes';
import { type DevControls, POSITIONS } from './controls';

const BIOMETRIC_RESULTS = ['unavailable', 'success', 'failed', 'cancelled'] as const;
const PUSH_STATUSES = ['unavailable', 'registered', 'denied'] as const;
const NETWORK_CHOICES = [
  { value: true, label: 'online' },
  { value: false, label: 'offline' },
];

const createChoices = <Value extends string>(values: readonly Value[]) =>
  values.map((value) => ({ value, label: value }));

export function DevPanel({ controls }: { controls: DevControls }) {
  const settings = useSyncExternalStore(controls.subscribe, controls.getSettings);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column align="flex-end" style={styles.panel}>
      {isOpen && (
        <Card>
          <AppText variant="label">Position</AppText>
          <PillGroup
            wrap
            label="Position"
            choices={createChoices(POSITIONS)}
            value={settings.position}
            onChange={(position) => controls.updateSettings({ position })}
          />
          <AppText variant="label">Network</AppText>
          <PillGroup
            wrap
            label="Network"
            choices={NETWORK_CHOICES}
            value={settings.isOnline}
            onChange={(isOnline) => controls.updateSettings({ isOnline })}
          />
          <AppText variant="label">Biometrics</AppText>
          <PillGroup
            wrap
            label="Biometrics"
            choices={createChoices(BIOMETRIC_RESULTS)}
            value={settings.biometricResult}
            onChange={(biometricResult) => controls.updateSettings({ biometricResult })}
          />
          <AppText variant="label">Push</AppText>
          <PillGroup
            wrap
            label="Push"
            choices={createChoices(PUSH_STATUSES)}
            value={settings.pushStatus}
            onChange={(pushStatus) => controls.updateSettings({ pushStatus })}
          />
          <AppText variant="label">Send a push</AppText>
          <Row wrap gap="xs">
            {CANNED_PUSH_TYPES.map((type) => (
              <Pill
                key={type}
                label={type}
                onPress={() => controls.updateSettings({ receivedPush: createCannedPush(type) })}
              />
            ))}
          </Row>
          <AppText variant="small" color="muted">
            Sign in as aisyah, daniel, kumar or aina @serimaju.example, password rakan-demo.
          </AppText>
        </Card>
      )}
      <Pill label="Dev" onPress={() => setIsOpen(!isOpen)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', right: 8, bottom: 92, maxWidth: 304, pointerEvents: 'box-none' },
});
