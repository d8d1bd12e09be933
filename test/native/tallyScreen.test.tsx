import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import App from '../../App';
import {advanceTime, installFakeTimers} from '../support/fakeTimers';
import {startTallyApp} from '../support/tallyApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

installFakeTimers();

function runAccessibilityAction(name) {
  const element = screen.getByRole('button', {name});
  expect(element.props.accessibilityActions).toEqual([{name: 'activate', label: name}]);
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName: 'activate'}});
  return act(() => advanceTime(500));
}

it('refuses the back button in full screen, where a screen reader can call and leave', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const {services, simulation} = await startTallyApp();
  const {tallyCue} = simulation.lights;
  await services.records.updateRecords(() => ({lights: [{...tallyCue.light, input: 2}]}));
  render(<App services={services} />);
  fireEvent.press(screen.getByText('Tally'));
  fireEvent.press(screen.getByRole('button', {name: 'Full screen'}));

  const [[, pressBackButton]] = addBackListener.mock.calls;
  act(() => expect(pressBackButton()).toBe(true));
  await runAccessibilityAction('Call TallyCue light');
  expect(tallyCue.getCallCount()).toBe(1);
  await runAccessibilityAction('Leave full screen');

  expect(screen.queryByRole('button', {name: 'Leave full screen'})).toBeNull();
});
