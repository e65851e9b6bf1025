import { fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { Text } from 'react-native';

import { memoWithStableHandlers } from '@/ui/memoWithStableHandlers';

const renderLabel = jest.fn(({ label, onPress }) => <Text onPress={onPress}>{label}</Text>);
const Label = memoWithStableHandlers((props) => renderLabel(props));

beforeEach(() => renderLabel.mockClear());

test('a new handler does not render the component again', () => {
  render(<Label label="Save" onPress={jest.fn()} />);

  screen.rerender(<Label label="Save" onPress={jest.fn()} />);

  expect(renderLabel).toHaveBeenCalledTimes(1);
});

test('an event calls the latest handler', () => {
  const [firstHandler, latestHandler] = [jest.fn(), jest.fn()];
  render(<Label label="Save" onPress={firstHandler} />);
  screen.rerender(<Label label="Save" onPress={latestHandler} />);

  fireEvent.press(screen.getByText('Save'));

  expect(firstHandler).not.toHaveBeenCalled();
  expect(latestHandler).toHaveBeenCalledTimes(1);
});

test('a removed handler reaches the component as undefined', () => {
  render(<Label label="Save" onPress={jest.fn()} />);

  screen.rerender(<Label label="Save" onPress={undefined} />);

  expect(renderLabel).toHaveBeenLastCalledWith({ label: 'Save', onPress: undefined });
});

test('an effect event in the component reads the latest props', () => {
  const reportLabel = jest.fn();
  const Reporter = memoWithStableHandlers(function Reporter({ label }) {
    const report = useEffectEvent(() => reportLabel(label));
    useEffect(() => report(), [label]);
    return null;
  });
  render(<Reporter label="first" />);

  screen.rerender(<Reporter label="second" />);

  expect(reportLabel).toHaveBeenLastCalledWith('second');
});
