import {StyleSheet} from 'react-native';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {useColors} from '../../../styles/theme';
import AppText from '../../Controls/AppText';
import Touchable, {type TouchableProps} from '../../Controls/Touchable';

const KEY_COLORS = {
  program: {surface: 'program', content: 'onProgram'},
  preview: {surface: 'preview', content: 'onPreview'},
  unlit: {surface: 'control', content: 'text'},
} as const;

interface PanelKeyProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** The small first line. A lit key names its state here. */
  legend?: string;
  lamp: keyof typeof KEY_COLORS;
}

const PanelKey = ({label, legend, lamp, style, ...props}: PanelKeyProps) => {
  const {surface, content} = KEY_COLORS[lamp];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.key, {backgroundColor: useColors()[surface]}, style]}>
      {legend !== undefined && (
        <AppText variant="tab" color={lamp === 'unlit' ? 'textMuted' : content}>
          {legend}
        </AppText>
      )}
      <AppText variant="key" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: {maxWidth: '100%', textAlign: 'center'},
});

export default PanelKey;
