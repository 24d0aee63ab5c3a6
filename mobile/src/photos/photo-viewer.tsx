import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { photoSource } from '@/api/photo-source';
import { AppText } from '@/components/app-text';
import { Avatar, type Face } from '@/components/avatar';
import { Outside, Overlay } from '@/components/overlay';
import { RoundButton } from '@/components/round-button';
import { Tappable } from '@/components/tappable';
import { COLOURS, corner, size as sizes, space } from '@/theme/tokens';

/** An avatar that opens its photo at full size. Do not put it inside another button. */
export function ViewableAvatar({ person, size = sizes.tap }: { person: Face; size?: number }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const avatar = <Avatar person={person} size={size} />;
  if (!person.photoUrl) return avatar;
  return (
    <>
      <Tappable
        aria-label={t('photos.open', { name: person.displayName })}
        hitSlop={Math.max(0, (sizes.tap - size) / 2)}
        onPress={() => setOpen(true)}
        style={styles.round}
      >
        {avatar}
      </Tappable>
      {open && (
        <PhotoViewer name={person.displayName} photoUrl={person.photoUrl} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function PhotoViewer({
  name,
  photoUrl,
  onClose,
}: {
  name: string;
  photoUrl: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const label = t('photos.of', { name });
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.header}>
          <AppText size="section" heading={1} numberOfLines={1} style={[styles.words, styles.fill]}>
            {name}
          </AppText>
          <RoundButton icon="x" label={t('common.close')} onPress={onClose} />
        </View>
        <View style={styles.stage}>
          {state === 'loading' && (
            <ActivityIndicator aria-label={t('common.loading')} color={COLOURS.dark.text} />
          )}
          {state === 'failed' ? (
            <AppText centred style={styles.words}>
              {t('photos.failed')}
            </AppText>
          ) : (
            <Image
              accessible
              accessibilityLabel={label}
              source={photoSource(photoUrl, Infinity)}
              contentFit="contain"
              onLoad={() => setState('shown')}
              onError={() => setState('failed')}
              style={StyleSheet.absoluteFill}
            />
          )}
          <Outside onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: corner.round },
  viewer: { flex: 1, backgroundColor: '#000000' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.gutter,
    paddingVertical: space.l,
  },
  fill: { flex: 1 },
  words: { color: COLOURS.dark.text },
  stage: { flex: 1, justifyContent: 'center', marginBottom: 76, padding: space.gutter },
});
