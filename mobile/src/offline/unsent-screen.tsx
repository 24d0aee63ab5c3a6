import { spanInWords } from '@timeline/core/day-words';
import { isShield } from '@timeline/core/offline/changes';
import { lastWords, type QueuedEdit } from '@timeline/core/offline/queue';
import { spanOf } from '@timeline/core/spans';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm';
import { InlineError } from '@/components/inline-error';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { toast } from '@/components/toast';
import { space } from '@/theme/tokens';
import { currentDay } from '@/utils/use-today';
import { discardDraft, queueEdit } from './edits';
import { kindOf } from './kinds';
import { useQueue } from './queue-store';
import { syncNow } from './sync';

const datesOf = ({ change }: QueuedEdit): string | undefined =>
  change.kind === 'savePlan'
    ? spanInWords(spanOf({ ...change.input, endDate: change.input.endDate ?? null }), currentDay())
    : undefined;

const hidesSomeone = ({ change }: QueuedEdit): boolean =>
  isShield(change) ? change.on : change.kind === 'savePlan' && !!change.exclusions;

export function UnsentScreen(): ReactElement {
  const { t } = useTranslation();
  const edits = lastWords(useQueue((queue) => queue.edits));
  const drafts = edits.filter(({ state }) => state === 'refused');
  const waiting = edits.filter(({ state }) => state === 'waiting');
  return (
    <Page back title={t('offline.list.title')}>
      {drafts.length + waiting.length === 0 && (
        <Notice icon="check" title={t('offline.list.emptyTitle')} message={t('offline.list.emptyMessage')} />
      )}
      {drafts.length > 0 && (
        <Section title={t('offline.list.drafts')}>
          {drafts.map((edit) => (
            <Draft key={edit.id} edit={edit} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title={t('offline.list.waiting')}>
          <Card rows>
            {waiting.map((edit) => (
              <ListRow
                key={edit.id}
                icon="clock"
                title={kindOf(edit.change).title(edit.change)}
                subtitle={[datesOf(edit), hidesSomeone(edit) && t('offline.onceSynced')]
                  .filter(Boolean)
                  .join('\n')}
              />
            ))}
          </Card>
          <Button kind="text" label={t('offline.list.sendNow')} onPress={() => void syncNow()} />
        </Section>
      )}
    </Page>
  );
}

function Draft({ edit }: { edit: QueuedEdit }): ReactElement {
  const { t } = useTranslation();
  const { change } = edit;
  const title = kindOf(change).title(change);
  const detail = datesOf(edit);

  async function discard(): Promise<void> {
    const question = {
      title: t('offline.list.discardTitle'),
      message: t('offline.list.discardMessage', { title }),
      action: t('common.discard.action'),
      destructive: true,
    };
    if (await confirm(question)) await discardDraft(edit.id);
  }

  return (
    <Card style={styles.draft}>
      <View>
        <AppText weight="strong">{title}</AppText>
        {!!detail && (
          <AppText size="secondary" tone="secondary">
            {detail}
          </AppText>
        )}
      </View>
      <InlineError message={edit.refusal!.message} />
      <View style={styles.actions}>
        <Button
          small
          kind="text"
          destructive
          label={t('common.discard.action')}
          onPress={() => void discard()}
        />
        {change.kind === 'savePlan' ? (
          <Button
            small
            label={t('offline.list.fix')}
            onPress={() => router.push(`/plans/new?draft=${edit.id}`)}
          />
        ) : (
          <Button small label={t('common.retry')} onPress={() => void queueEdit(change).catch(toast.error)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  draft: { gap: space.m },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.m },
});
