import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';
import AppText from './AppText';
import Icon from './Icon';

interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

const EmptyState = ({icon, title, message, children}: EmptyStateProps) => (
  <View style={styles.container}>
    <Icon icon={icon} color="accent" size={44} />
    <AppText role="heading" variant="title" style={styles.text}>
      {title}
    </AppText>
    <AppText color="textMuted" style={styles.text}>
      {message}
    </AppText>
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  text: {textAlign: 'center'},
  actions: {alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md},
});

export default EmptyState;
