import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Emblem } from './shapes';
import { Path, Svg } from './svg';

/** An emblem's paths, where it stands in the layout. */
export function EmblemView({ width, height, paths, testID }: Emblem): ReactElement {
  return (
    <View testID={testID}>
      <Svg width={width} height={height}>
        {paths.map((path) => (
          <Path key={path.d} fill="none" strokeLinecap="round" strokeLinejoin="round" {...path} />
        ))}
      </Svg>
    </View>
  );
}
