import { format, parseISO } from 'date-fns';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { getToneFill, radii, sizes } from '@/constants/theme';
import { LIMITS, type ApplicationVersion } from '@/utils/tracker/application';

import { OUTCOME_STYLES } from './labels';

export function RoundList({ application }: { application: ApplicationVersion }) {
  const rounds = [...application.rounds].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );

  function openRound(roundId?: string): void {
    router.navigate({ pathname: '/applications/[id]/round', params: { id: application.id, roundId } });
  }

  return (
    <>
      <SectionHeading title="Rounds" />
      {rounds.length === 0 && (
        <Text variant="small" tone="muted">
          Add each test, interview and assessment centre as you hear about it.
        </Text>
      )}
      {rounds.map((round, index) => {
        const outcome = OUTCOME_STYLES[round.outcome];
        const time = format(parseISO(round.date), 'EEE d MMM, HH:mm');
        return (
          <ListRow
            key={round.id}
            leading={
              <View style={[styles.number, { backgroundColor: getToneFill(outcome.tone) }]}>
                <Text variant="label" tone={outcome.tone} allowFontScaling={false}>
                  {index + 1}
                </Text>
              </View>
            }
            title={round.type}
            subtitle={time}
            label={`Round ${index + 1}: ${round.type}, ${time}, ${outcome.label}`}
            trailing={<Badge {...outcome} />}
            onPress={() => openRound(round.id)}
          />
        );
      })}
      {rounds.length < LIMITS.roundCount && (
        <Button variant="secondary" icon="add" label="Add a round" onPress={() => openRound()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  number: {
    width: sizes.iconDisc,
    height: sizes.iconDisc,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
