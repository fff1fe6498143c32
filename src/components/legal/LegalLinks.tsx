import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

export function LegalLinks() {
  return (
    <Row justify="center" isWrapping>
      <Button variant="link" label="Terms" onPress={() => router.navigate('/terms')} />
      <Button variant="link" label="Privacy" onPress={() => router.navigate('/privacy')} />
    </Row>
  );
}
