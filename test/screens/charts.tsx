import { fireEvent, screen } from '@testing-library/react-native';
import { CartesianChart } from 'victory-native';

import { flushUpdates } from './render-app';

export function getChart(name: string | RegExp) {
  return screen.getByRole('adjustable', { name });
}

/** Lays out the chart's canvas, which draws nothing until then, and returns the props of its `Mark`s. */
export function listChartMarks(name: string | RegExp, Mark) {
  const [container] = getChart(name)
    .findByType(CartesianChart)
    .findAll(({ type, props }) => type === 'View' && props.onLayout !== undefined);
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });
  return getChart(name)
    .findAllByType(Mark)
    .map(({ props }) => props);
}

/** Swipes down on the chart with a screen reader, which selects the previous day or measurement. */
export async function selectPreviousItem(name: string | RegExp) {
  fireEvent(getChart(name), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await flushUpdates();
}
