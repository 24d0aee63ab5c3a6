import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Card, CardSlice } from './card';
import { useListPadding } from './page';
import { Section } from './section';
import { useRefreshing } from './use-refreshing';

export interface CardSection {
  title: string;
  /** A quiet line under the heading. */
  note?: string;
  /** A text button at the end of the heading. */
  action?: ReactNode;
  /** Each with a key. */
  rows: ReactElement[];
  /** Stands in for no rows. Without it, an empty section is left out. */
  empty?: string;
}

interface Props {
  sections: CardSection[];
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onRefresh?: () => Promise<unknown>;
}

type Line = { key: string; section: CardSection; index: number | 'heading' };

/** Headed cards of any length, drawn only where they show. It is the scroller of a `<Page scroll={false}>`. */
export function CardList({ sections, header, footer, onRefresh }: Props): ReactElement {
  const padding = useListPadding();
  const refresh = useRefreshing(onRefresh);
  const lines = sections.flatMap((section, at): Line[] =>
    section.rows.length === 0 && !section.empty
      ? []
      : [
          { key: String(at), section, index: 'heading' },
          ...section.rows.map((row, index) => ({ key: `${at} ${row.key}`, section, index })),
        ],
  );
  return (
    <FlashList
      {...refresh}
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={({ index }) => (index === 'heading' ? 'heading' : 'row')}
      renderItem={({ item }) => (
        <Fragment key={item.key}>{lineOf(item, item === lines[0] && !header)}</Fragment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}

function lineOf(
  { section: { title, note, action, rows, empty }, index }: Line,
  first: boolean,
): ReactElement {
  if (index !== 'heading')
    return (
      <CardSlice index={index} count={rows.length}>
        {rows[index]}
      </CardSlice>
    );
  return (
    <View style={[styles.heading, first && styles.first]}>
      <Section title={title} action={action}>
        {!!note && (
          <AppText size="secondary" tone="secondary" style={styles.note}>
            {note}
          </AppText>
        )}
        {rows.length === 0 && (
          <Card>
            <AppText tone="secondary">{empty}</AppText>
          </Card>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.l, paddingBottom: space.s },
  first: { paddingTop: space.xs },
  note: { marginTop: -space.s },
  footer: { paddingTop: space.l },
});
