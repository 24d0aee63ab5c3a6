import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { themed } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';

interface Props extends ViewProps {
  /** The children are rows: they bring their own padding and get a line between them. */
  rows?: boolean;
}

export function Card({ rows, style, children, ...props }: Props): ReactElement {
  const styles = useLook();
  return (
    <View {...props} style={[styles.card, !rows && styles.padded, style]}>
      {rows
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={isValidElement(row) ? row.key : index}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))
        : children}
    </View>
  );
}

function Divider(): ReactElement {
  const styles = useLook();
  return <View style={styles.divider} />;
}

/** One row of a long list, drawn so that the rows together make a card. */
export function CardSlice({
  index,
  count,
  children,
}: { index: number; count: number } & ViewProps): ReactElement {
  const styles = useLook();
  return (
    <View style={[styles.slice, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useLook = themed((colours) => ({
  card: { borderRadius: corner.card, backgroundColor: colours.card, boxShadow: colours.lift },
  padded: { padding: space.l, gap: space.s },
  divider: { height: 1, marginHorizontal: space.l, backgroundColor: colours.line },
  slice: { backgroundColor: colours.card },
  first: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
}));
