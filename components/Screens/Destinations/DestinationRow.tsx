import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import type {Destination} from '../../../types/records';
import Button from '../../Controls/Button';
import IconButton from '../../Controls/IconButton';
import Row from '../../Controls/Row';
import GestureRow from './GestureRow';
import {useDestinationSummary} from './useDestinationText';

export interface DestinationRowHandlers {
  onSelect(destination: Destination): void;
  onDelete(destination: Destination): void;
  onMove(destination: Destination, targetIndex: number): Promise<void>;
  onDragStart(destination: Destination): void;
  onDrop(destination: Destination, offsetY: number): Promise<void>;
  onHeight(destination: Destination, height: number): void;
}

interface DestinationRowProps {
  destination: Destination;
  index: number;
  isLast: boolean;
  isActive: boolean;
  handlers: DestinationRowHandlers;
}

const DestinationRow = ({destination, index, isLast, isActive, handlers}: DestinationRowProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = useDestinationSummary(destination);
  const actionProps = {variant: 'secondary', style: styles.action} as const;
  return (
    <View
      style={styles.item}
      onLayout={event => handlers.onHeight(destination, event.nativeEvent.layout.height)}>
      <GestureRow
        onDragStart={() => handlers.onDragStart(destination)}
        onSwipe={() => handlers.onDelete(destination)}
        onDrop={offsetY => handlers.onDrop(destination, offsetY)}>
        {isSwiping => (
          <Row
            title={destination.label}
            subtitle={summary}
            isSelected={isActive}
            onPress={() => !isSwiping && handlers.onSelect(destination)}
            trailing={
              <IconButton
                icon={faEllipsisVertical}
                label={t('destinations.actions', {name: destination.label})}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            }
          />
        )}
      </GestureRow>
      {isExpanded && (
        <View style={styles.actions}>
          {destination.kind !== 'platform' && (
            <Button
              {...actionProps}
              icon={faPen}
              label={t('common.edit')}
              onPress={() => navigate('DestinationForm', {destinationId: destination.id})}
            />
          )}
          <Button
            {...actionProps}
            variant="danger"
            icon={faTrash}
            label={t('common.delete')}
            onPress={() => handlers.onDelete(destination)}
          />
          <Button
            {...actionProps}
            icon={faArrowUp}
            label={t('destinations.moveUp')}
            disabled={index === 0}
            onPress={() => handlers.onMove(destination, index - 1)}
          />
          <Button
            {...actionProps}
            icon={faArrowDown}
            label={t('destinations.moveDown')}
            disabled={isLast}
            onPress={() => handlers.onMove(destination, index + 1)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  item: {paddingBottom: SPACING.sm},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingVertical: SPACING.xs},
  action: {flexGrow: 1, flexBasis: '45%'},
});

export default memo(DestinationRow);
