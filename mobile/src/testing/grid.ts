import { fireEvent, screen } from '@testing-library/react-native';

/** The grid draws nothing until it knows its size, which Jest never tells it. */
export async function layOutGrid() {
  fireEvent(await screen.findByTestId('grid-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  await screen.findByTestId('own-row');
}
