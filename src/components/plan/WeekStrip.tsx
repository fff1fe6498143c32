import { format, parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '@/api/plan';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radii, tones } from '@/constants/theme';
import { formatCount } from '@/utils/format';

export function WeekStrip({ plan }: { plan: Plan }) {
  return (
    <Row gap="none" justify="space-between">
      {plan.week.map(({ date, doneCount }) => {
        const isToday = date === plan.date;
        return (
          <Column
            key={date}
            accessible
            role="img"
            aria-label={`${format(parseISO(date), 'EEEE')}: ${formatCount(doneCount, 'task')} done`}
            gap="xs"
            align="center"
          >
            <Text variant="caption" tone={isToday ? 'primary' : 'muted'}>
              {format(parseISO(date), 'EEEEE')}
            </Text>
            <View style={[styles.day, isToday && styles.today]}>
              {doneCount > 0 ? (
                <Icon name="checkmark-circle" tone="green" size={24} />
              ) : (
                <View style={[styles.dot, isToday && styles.todayDot]} />
              )}
            </View>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  today: { borderWidth: 1.5, borderColor: tones.accent },
  dot: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.border },
  todayDot: { backgroundColor: tones.accent },
});
