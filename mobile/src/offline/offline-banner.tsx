import { dayInWords } from '@timeline/core/day-words';
import { dayOnDevice } from '@timeline/core/days';
import { lastWords } from '@timeline/core/offline/queue';
import { router, useRoute } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReachable } from '@/api/reachability';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { themed } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';
import { useLastSynced } from './cache';
import { useQueue } from './queue-store';

/** Online, an edit is usually sent before anyone could read that it was waiting. */
const PATIENCE_MS = 3_000;

function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition]);
  return condition && lasted;
}

function useSyncedInWords(): string | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const syncedAt = useLastSynced();
  if (!syncedAt) return undefined;
  const moment = new Date(syncedAt);
  const [day, time] = [dayOnDevice(moment), moment.toTimeString().slice(0, 5)];
  return t('offline.synced', { when: day === today ? time : `${dayInWords(day, today)}, ${time}` });
}

/** Says that the app is offline, or that edits are waiting or were refused, and leads to them. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useLook();
  const offline = !useReachable();
  const synced = useSyncedInWords();
  const queue = useQueue(({ edits }) => edits);
  // The page that lists them needs no pointer to itself.
  const edits = useRoute().name === 'unsent' ? [] : lastWords(queue);
  const waiting = edits.filter(({ state }) => state === 'waiting').length;
  const refused = edits.filter(({ state }) => state === 'refused').length;
  const slow = useLasting(waiting > 0);
  if (!offline && !refused && !slow) return null;

  const [first, ...rest] = [
    refused > 0 && t('offline.refused', { count: refused }),
    offline && t('offline.offline'),
    waiting > 0 && t('offline.waiting', { count: waiting }),
    offline && synced,
  ].filter(Boolean);
  const tone = refused > 0 ? 'red' : 'text';
  const look = [styles.banner, refused > 0 && styles.refused];
  const content = (
    <>
      <Icon
        name={refused > 0 ? 'alert-circle' : offline ? 'wifi-off' : 'upload-cloud'}
        size={16}
        tone={tone}
      />
      <AppText size="secondary" tone={refused > 0 ? 'red' : 'secondary'} style={styles.words}>
        <AppText size="secondary" weight="strong" tone={tone}>
          {first}
        </AppText>
        {rest.map((part) => ` · ${part}`).join('')}
      </AppText>
    </>
  );
  return (
    <View role="status" aria-live="polite" style={styles.frame}>
      {waiting + refused > 0 ? (
        <Tappable onPress={() => router.navigate('/unsent')} style={look}>
          {content}
          <Icon name="chevron-right" size={16} tone={tone} />
        </Tappable>
      ) : (
        <View style={look}>{content}</View>
      )}
    </View>
  );
}

const useLook = themed((colours) => ({
  frame: { paddingHorizontal: space.gutter, paddingBottom: space.s },
  banner: {
    minHeight: size.tap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: corner.button,
    backgroundColor: colours.quiet,
  },
  refused: { backgroundColor: colours.redTint },
  words: { flex: 1 },
}));
