import {useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, useWindowDimensions, View} from 'react-native';

interface KeyboardSafeViewProps {
  children: ReactNode;
}

/**
 * Ends its content above the keyboard. Android needs this too: an edge-to-edge window is not
 * resized. The view must reach the bottom of the window, so that its height gives its top offset.
 */
const KeyboardSafeView = ({children}: KeyboardSafeViewProps) => {
  const windowHeight = useWindowDimensions().height;
  const [viewHeight, setViewHeight] = useState(windowHeight);
  return (
    <View style={styles.fill} onLayout={event => setViewHeight(event.nativeEvent.layout.height)}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowHeight - viewHeight}
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default KeyboardSafeView;
