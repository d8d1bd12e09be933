import {flushPromises, nativeModules} from './support/nativeModules';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import AndroidDateTimePicker from '../../lib/Compat/views/AndroidDateTimePicker';
import IosDateTimePicker from '../../lib/Compat/views/IosDateTimePicker';
import WebPageView from '../../lib/Compat/views/WebPageView';

function emitViewEvent(viewName, propName, nativeEvent) {
  const event = {nativeEvent, persist() {}, isDefaultPrevented: () => false};
  act(() => screen.UNSAFE_getByType(viewName).props[propName](event));
}

describe('web view', () => {
  const PAGE_URL = 'https://example.test/live';

  function renderPage() {
    const handlers = {onMessage: jest.fn(), onPageLoad: jest.fn(), onLoadError: jest.fn()};
    const isUrlAllowed = url => url.startsWith('https:');
    render(
      <WebPageView url={PAGE_URL} injectedScript="" isUrlAllowed={isUrlAllowed} {...handlers} />,
    );
    return handlers;
  }

  it.each([
    ['https://example.test/login', true, true],
    ['otherapp://open', true, false],
    ['about:srcdoc', false, true],
  ])('decides on %s (top frame: %s) without opening another app', (url, isTopFrame, expected) => {
    renderPage();
    emitViewEvent('RNCWebView', 'onShouldStartLoadWithRequest', {
      url,
      isTopFrame,
      lockIdentifier: 1,
    });

    const {shouldStartLoadWithLockIdentifier} = nativeModules.RNCWebViewModule;
    expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(expected, 1);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  it('reports page loads, and messages with their sender', () => {
    const {onMessage, onPageLoad} = renderPage();
    emitViewEvent('RNCWebView', 'onLoadingFinish', {url: PAGE_URL});
    emitViewEvent('RNCWebView', 'onMessage', {data: '{}', url: 'https://frame.test/'});

    expect(onPageLoad.mock.calls).toEqual([[PAGE_URL]]);
    expect(onMessage.mock.calls).toEqual([['{}', 'https://frame.test/']]);
  });

  it.each(['onLoadingError', 'onContentProcessDidTerminate'])(
    "reports %s without the library's error page",
    propName => {
      const {onLoadError} = renderPage();
      emitViewEvent('RNCWebView', propName, {description: 'offline'});

      expect(onLoadError).toHaveBeenCalledTimes(1);
      expect(screen.queryByText(/Error/)).toBeNull();
    },
  );
});

describe('date-time picker', () => {
  const SELECTED_DAY = new Date(2030, 2, 3, 12, 0);
  const SELECTED_TIME = new Date(2030, 2, 3, 9, 30);

  const createProps = () => ({
    initialDate: new Date(2030, 0, 2, 12, 0),
    minimumDate: new Date(2030, 0, 1),
    languageTag: 'de-DE',
    colorScheme: 'dark',
    onChange: jest.fn(),
    onClose: jest.fn(),
  });

  it('reports a selection on iOS and keeps it displayed', () => {
    const props = createProps();
    render(<IosDateTimePicker {...props} />);
    emitViewEvent('RNDateTimePicker', 'onChange', {timestamp: SELECTED_TIME.getTime()});

    expect(props.onChange.mock.calls).toEqual([[SELECTED_TIME]]);
    expect(screen.UNSAFE_getByType('RNDateTimePicker').props.date).toBe(SELECTED_TIME.getTime());
  });

  it.each([
    ['onValueChange', [[SELECTED_TIME]]],
    ['onDismiss', []],
  ])('opens each Android dialog once, and closes after %s', async (handlerName, expectedCalls) => {
    // Jest resolves the library's iOS files, in which these two functions only log a warning.
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(false);
    render(<AndroidDateTimePicker {...createProps()} />);
    const latestProps = createProps();
    screen.rerender(<AndroidDateTimePicker {...latestProps} />);
    openDialog.mock.lastCall[0].onValueChange({}, SELECTED_DAY);
    openDialog.mock.lastCall[0][handlerName]({}, SELECTED_TIME);
    await flushPromises();

    expect(openDialog.mock.calls.flat()).toMatchObject([
      {mode: 'date'},
      {mode: 'time', value: SELECTED_DAY},
    ]);
    expect(latestProps.onChange.mock.calls).toEqual(expectedCalls);
    expect(latestProps.onClose).toHaveBeenCalledTimes(1);
  });
});
