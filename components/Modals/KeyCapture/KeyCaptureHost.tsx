import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../App/servicesContext';
import CaptureBrowser from './CaptureBrowser';

interface KeyCaptureHostProps {
  children: ReactNode;
}

/** Keeps the capture page mounted outside the navigator, so that it stays loaded while hidden. */
const KeyCaptureHost = ({children}: KeyCaptureHostProps) => {
  const page = useStore(useServices().keyCapture.store, state => state.page);
  const isVisible = page?.isVisible ?? false;
  return (
    <>
      <View collapsable={false} aria-hidden={isVisible} style={styles.content}>
        {children}
      </View>
      {page && (
        <View
          collapsable={false}
          aria-hidden={!isVisible}
          style={[styles.browser, !isVisible && styles.hiddenBrowser]}>
          <CaptureBrowser page={page} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1},
  browser: {position: 'absolute', width: '100%', height: '100%'},
  // `display: 'none'` would destroy the native web view.
  hiddenBrowser: {left: '-100%', opacity: 0},
});

export default KeyCaptureHost;
