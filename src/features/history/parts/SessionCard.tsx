import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Fact, Tap, Text, textRoom } from '@/kit';
import { categoryOf } from '@/shared/logText';
import { namesText } from '@/shared/planText';
import { dayText } from '@/shared/timeText';
import type { Session } from '@/training/records';
import { wasPerformed, workByCategory } from '@/training/sessionFacts';
import type { WeightUnit } from '@/training/units';
import { t } from '@/wording';
import { sessionFigures } from '../sessionFigures';

/** For duration, sets and volume, so that the tiles line up from card to card. */
const FIGURE_WIDTHS = [100, 56, 112];

type SessionCardProps = { session: Session; unit: WeightUnit };

export const SessionCard = memo(function SessionCard({ session, unit }: SessionCardProps): ReactElement {
  const navigation = useNavigation();
  const day = dayText(session.startedAt);
  const figures = sessionFigures(session, unit);
  const categories = workByCategory(session.entries, categoryOf).map(work =>
    t(`exercise.category.${work.category}`),
  );
  return (
    <View className="pb-3">
      <Tap
        flat
        label={`${session.name}, ${day}`}
        accessibilityHint={[...figures.map(({ label, value }) => `${label} ${value}`), ...categories].join(
          ', ',
        )}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        className="gap-3 rounded-card bg-panel p-4 shadow-row"
      >
        <View className="gap-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="heading" className="shrink">
              {session.name}
            </Text>
            <Text variant="label" tone="soft">
              {day}
            </Text>
          </View>
          <Text variant="caption" numberOfLines={2}>
            {namesText(session.entries.filter(wasPerformed))}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {figures.map(({ label, value }, place) => (
            <View
              key={label}
              style={textRoom(FIGURE_WIDTHS[place])}
              className="rounded-tile bg-recess px-3 py-2"
            >
              <Text variant="overline">{label}</Text>
              <Text variant="bodyBold" className="tabular-nums">
                {value}
              </Text>
            </View>
          ))}
        </View>
        {categories.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {categories.map(category => (
              <Fact key={category} kind="accent" label={category} />
            ))}
          </View>
        )}
      </Tap>
    </View>
  );
});
