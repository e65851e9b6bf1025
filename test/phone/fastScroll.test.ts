import { act, renderHook } from '@testing-library/react-native';

import { useFastScroll } from '@/screens/shared/fastScroll';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderScroll({ distance, elapsedMs }) {
  const { result } = renderHook(useFastScroll);
  act(() => result.current.trackScroll(1000, 5000));
  act(() => result.current.trackScroll(1000 + distance, 5000 + elapsedMs));
  return result;
}

test.each([
  { distance: 100, expected: false },
  { distance: 400, expected: true },
  { distance: -400, expected: true },
])('isFastScrolling is $expected after $distance points in 50 ms', ({ distance, expected }) => {
  expect(renderScroll({ distance, elapsedMs: 50 }).current.isFastScrolling).toBe(expected);
});

test('isFastScrolling resets when the scroll events stop', () => {
  const result = renderScroll({ distance: 400, elapsedMs: 50 });

  act(() => jest.advanceTimersByTime(300));

  expect(result.current.isFastScrolling).toBe(false);
});
