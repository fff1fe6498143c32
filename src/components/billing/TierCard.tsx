import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { describeLimits, TIER_NAMES } from './labels';

type TierCardProps = {
  tier: Schemas['TierResponse'];
  /** Undefined where the tier cannot be bought, which makes the card read-only. */
  price?: string;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
};

export function TierCard({ tier, price, isCurrent, isSelected, onSelect }: TierCardProps) {
  const name = TIER_NAMES[tier.tier];
  const limitDescriptions = describeLimits(tier.limits);
  const card = (
    <Card variant={isSelected ? 'highlight' : 'default'}>
      <Row align="flex-start">
        {price && <SelectionMark isSelected={isSelected} />}
        <Column gap="xs" isFlexible>
          <Row justify="space-between" gap="xs" isWrapping>
            <Row gap="sm" isWrapping style={styles.shrinkable}>
              <Text variant="subheading">{name}</Text>
              {isCurrent && <Badge label="Your plan" tone="green" />}
            </Row>
            {price && (
              <Text variant="label">
                {price}
                <Text variant="caption" tone="muted">
                  {' /month'}
                </Text>
              </Text>
            )}
          </Row>
          <Row isWrapping lineGap="xs">
            {limitDescriptions.map((description) => (
              <Row key={description} gap="xs" style={styles.shrinkable}>
                <Icon name="checkmark" tone="accent" size={14} isInline />
                <Text variant="small" tone="muted" style={styles.shrinkable}>
                  {description}
                </Text>
              </Row>
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );

  if (!price) return card;
  return (
    <Touchable
      role="radio"
      label={`${name}, ${price} a month${isCurrent ? ', your plan' : ''}. ${limitDescriptions.join(', ')}`}
      aria-checked={isSelected}
      haptic="choice"
      onPress={onSelect}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
