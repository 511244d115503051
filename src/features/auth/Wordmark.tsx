import { Image } from 'expo-image';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';

export function Wordmark() {
  return (
    <Row gap="md">
      <Image
        aria-hidden
        source={require('../../../assets/mark.png')}
        style={{ width: 56, height: 56 }}
      />
      <AppText variant="title">Rakan</AppText>
    </Row>
  );
}
