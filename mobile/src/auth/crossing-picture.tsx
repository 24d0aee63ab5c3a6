import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { themed, usePairShades } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';

/** A drawing of what the app does: three rows, two of which cross in Lisbon. */
export function CrossingPicture(): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const words = t('auth.sample', { returnObjects: true });
  return (
    <Card aria-hidden style={styles.card}>
      <View style={styles.days}>
        <View style={styles.sharedDays} />
      </View>
      <PictureRow initial="A" pair="navy" home={words.home} trip={words.trip} left="44%" crossing />
      <PictureRow initial="B" pair="pine" home={words.friendHome} trip={words.trip} left="28%" crossing />
      <PictureRow initial="I" pair="rust" home={words.neighbour} trip={words.friendHome} left="66%" />
    </Card>
  );
}

interface RowProps {
  initial: string;
  pair: string;
  home: string;
  trip: string;
  left: DimensionValue;
  crossing?: boolean;
}

function PictureRow({ initial, pair, home, trip, left, crossing }: RowProps): ReactElement {
  const styles = useLook();
  const shades = usePairShades(pair);
  return (
    <View style={styles.row}>
      <Avatar size={FACE} person={{ displayName: initial, colourPairId: pair, photoUrl: null }} />
      <View style={[styles.band, { backgroundColor: shades.tint }]}>
        <AppText
          size="grid"
          weight="medium"
          allowFontScaling={false}
          style={[styles.label, { color: shades.tintLabel }]}
        >
          {home}
        </AppText>
        <View style={[styles.trip, { left, backgroundColor: shades.solid }]}>
          <AppText
            size="grid"
            weight="strong"
            allowFontScaling={false}
            style={[styles.label, { color: shades.solidLabel }]}
          >
            {trip}
          </AppText>
          {crossing && (
            <View style={styles.badge}>
              <Icon name="users" size={11} tone="amberLabel" />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const FACE = 32;

const useLook = themed((colours) => ({
  card: { gap: space.gutter, paddingVertical: space.xl, marginBottom: space.l },
  days: { position: 'absolute', top: 0, bottom: 0, left: space.l + FACE + space.m, right: space.l },
  sharedDays: { flex: 1, left: '44%', width: '18%', backgroundColor: colours.amberTint },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  band: { flex: 1, height: 26, justifyContent: 'center', borderRadius: 7 },
  trip: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: '34%',
    justifyContent: 'center',
    borderRadius: 9,
  },
  label: { marginLeft: space.s },
  badge: {
    position: 'absolute',
    top: -10,
    right: -8,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.card,
    borderRadius: corner.round,
    backgroundColor: colours.amber,
  },
}));
