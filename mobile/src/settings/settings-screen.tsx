import { colourPair } from '@timeline/core/people/colour-pairs';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { serverAddress } from '@/api/server-address';
import { useProfile } from '@/auth/profile';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { toast } from '@/components/toast';
import { FriendsFooter } from '@/friends/friends-footer';
import { chooseAppearance, useAppearanceChoice } from '@/theme/appearance';
import { AccountRows } from './account-rows';
import { HomeRow } from './home-row';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const PAGES = { help: 'help-circle', privacy: 'shield' } as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const appearance = useAppearanceChoice();
  const switches = Object.values(profile.alertSwitches);

  return (
    <Page back title={t('settings.title')}>
      <Card rows>
        <ListRow
          leading={<Avatar person={profile} size={52} />}
          title={profile.displayName}
          subtitle={`@${profile.handle}`}
          aria-label={`${t('settings.editProfile')}: ${profile.displayName}, @${profile.handle}`}
          onPress={() => router.push('/settings/edit')}
        />
      </Card>
      <Card rows>
        <HomeRow />
        <ListRow
          icon="droplet"
          title={t('colours.title')}
          value={colourPair(profile.colourPairId).name}
          onPress={() => router.push('/settings/colours')}
        />
        <ListRow
          icon="bell"
          title={t('settings.switches.title')}
          value={t('settings.switches.summary', {
            on: switches.filter(Boolean).length,
            all: switches.length,
          })}
          onPress={() => router.push('/settings/notifications')}
        />
        <ListRow icon="calendar" title={t('settings.calendar')} onPress={() => router.push('/calendar')} />
      </Card>
      <Section title={t('settings.appearance.title')}>
        <Segmented
          label={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
          value={appearance}
          onChange={chooseAppearance}
        />
      </Section>
      <Section title={t('settings.friends')}>
        <FriendsFooter style={styles.flush} />
      </Section>
      <Section title={t('settings.about')}>
        <Card rows>
          {(['help', 'privacy'] as const).map((page) => (
            <ListRow
              key={page}
              role="link"
              icon={PAGES[page]}
              title={t(`settings.${page}`)}
              mark={<Icon name="external-link" size={18} tone="secondary" />}
              onPress={() => void openBrowserAsync(`${serverAddress()}/api/pages/${page}`).catch(toast.error)}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('settings.account')}>
        <AccountRows />
      </Section>
      <AppText size="secondary" tone="secondary" centred>
        {t('settings.credit')}
      </AppText>
    </Page>
  );
}

const styles = StyleSheet.create({ flush: { marginTop: 0 } });
