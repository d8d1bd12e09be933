import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {isBroadcastOpen} from '../../../lib/Helpers/broadcasts';
import {SPACING} from '../../../styles/metrics';
import type {Broadcast} from '../../../types/platforms';
import {useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import BroadcastStateChip from './BroadcastStateChip';
import {useBroadcastCaption} from './useBroadcastCaption';
import ViewerLink from './ViewerLink';

interface BroadcastDetailsProps {
  broadcast: Broadcast;
}

const BroadcastDetails = ({broadcast}: BroadcastDetailsProps) => {
  const formatCaption = useBroadcastCaption();
  const isConfirmed = useStore(useServices().broadcastReports, ({confirmedAccountIds}) =>
    confirmedAccountIds.includes(broadcast.accountId),
  );
  const isUnknown = broadcast.state === 'live' && !isConfirmed;
  return (
    <View style={styles.details}>
      <BroadcastStateChip state={isUnknown ? 'unknown' : broadcast.state} />
      <AppText variant="heading">{broadcast.title}</AppText>
      <AppText variant="caption" color="textMuted">
        {formatCaption(broadcast)}
      </AppText>
      {isBroadcastOpen(broadcast) && <ViewerLink url={broadcast.viewerUrl} />}
    </View>
  );
};

const styles = StyleSheet.create({
  details: {gap: SPACING.xs, padding: SPACING.lg},
});

export default BroadcastDetails;
