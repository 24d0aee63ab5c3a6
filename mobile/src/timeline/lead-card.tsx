import { spanInWords } from '@timeline/core/day-words';
import type { GetTogether } from '@timeline/core/timeline/get-togethers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Faces } from '@/components/faces';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { themed } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';
import { friendsAt, getTogetherTitle, howSoon } from './words';

/** Past this the card would push the grid off the screen. The list that it opens grows without limit. */
const LARGEST_TEXT = 1.4;

/** The next crossing. It opens the list of them all. */
export function LeadCard({ next }: { next: GetTogether }): ReactElement {
  const styles = useLook();
  const today = useToday();
  return (
    <Tappable onPress={() => router.push('/crossings')} style={styles.card}>
      <Faces people={friendsAt(next)} size={34} />
      <View style={styles.words}>
        <AppText size="grid" weight="strong" tone="accent" maxFontSizeMultiplier={LARGEST_TEXT}>
          {howSoon(next.startDate, today)}
        </AppText>
        <AppText weight="strong" numberOfLines={2} maxFontSizeMultiplier={LARGEST_TEXT}>
          {getTogetherTitle(next)}
        </AppText>
        <AppText size="secondary" tone="secondary" maxFontSizeMultiplier={LARGEST_TEXT}>
          {spanInWords(next, today)}
        </AppText>
      </View>
      <Icon name="chevron-right" tone="secondary" />
    </Tappable>
  );
}

const useLook = themed((colours) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.m,
    borderRadius: corner.card,
    backgroundColor: colours.card,
    boxShadow: colours.lift,
  },
  words: { flex: 1 },
}));
