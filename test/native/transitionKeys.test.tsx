import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {OPACITY} from '../../styles/metrics';
import {advanceTime, installFakeTimers} from '../support/fakeTimers';
import {startTallyApp} from '../support/tallyApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

installFakeTimers();

it('dims a disabled Cut by its style, since the native button keeps a defaultOpacity', async () => {
  const {services, simulation} = await startTallyApp();
  render(<App services={services} />);
  fireEvent.press(screen.getAllByText('Switcher').at(-1));
  const cutKey = screen.getByLabelText('Cut');
  expect(cutKey).not.toHaveStyle({opacity: OPACITY.disabled});

  simulation.switchers.atem.setPlugged(false);
  await act(() => advanceTime(3000));

  expect(cutKey.props.defaultOpacity).toBe(1);
  expect(cutKey).toHaveStyle({opacity: OPACITY.disabled});
});
