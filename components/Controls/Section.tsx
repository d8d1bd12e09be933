import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';

interface SectionProps {
  title?: string;
  /** Shown beside the title. */
  status?: ReactNode;
  hint?: string;
  /** `rows` divides the children by lines; `padded` spaces them; `plain` draws no panel. */
  layout?: 'rows' | 'padded' | 'plain';
  children: ReactNode;
}

const Section = ({title, status, hint, layout = 'rows', children}: SectionProps) => {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <View style={styles.titleLine}>
          <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
            {title}
          </AppText>
          {status}
        </View>
      ) : null}
      <View style={[layout !== 'plain' && styles.panel, styles[layout]]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {layout === 'rows' && index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
      {hint ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  section: {gap: SPACING.sm},
  titleLine: {flexDirection: 'row', gap: SPACING.sm},
  title: {flexShrink: 1},
  panel: {borderRadius: RADIUS.panel, backgroundColor: colors.surface},
  rows: {overflow: 'hidden'},
  padded: {padding: SPACING.lg, gap: SPACING.md},
  plain: {gap: SPACING.sm},
  divider: {height: 1, backgroundColor: colors.divider},
}));

export default Section;
