import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { InlineError } from '@/components/inline-error';
import { themed } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';

/** Why a plan cannot be saved, above the button that mends it. */
export function ProblemNotice({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useLook();
  return (
    <View style={styles.notice}>
      <InlineError message={message} />
      {children}
    </View>
  );
}

const useLook = themed((colours) => ({
  notice: { gap: space.m, padding: space.l, borderRadius: corner.card, backgroundColor: colours.redTint },
}));
