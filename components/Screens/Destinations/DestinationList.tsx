import {createContext, useContext, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View, type CellRendererProps} from 'react-native';
import {getDropIndex} from '../../../lib/Helpers/dropIndex';
import {sortDestinations} from '../../../lib/Services/stream/destinations';
import {SIZES, SPACING} from '../../../styles/metrics';
import type {Destination} from '../../../types/records';
import {usePreference, useRecords, useServices} from '../../App/servicesContext';
import type {AsyncAction} from '../../Controls/useAsyncAction';
import DestinationRow, {type DestinationRowHandlers} from './DestinationRow';

const DraggedIdContext = createContext<string | null>(null);

/** Draws the dragged row on top. A collapsed view would be re-parented then, ending the gesture. */
const ListCell = ({item, style, onLayout, children}: CellRendererProps<Destination>) => (
  <View
    collapsable={false}
    onLayout={onLayout}
    style={[style, useContext(DraggedIdContext) === item.id && styles.draggedCell]}>
    {children}
  </View>
);

interface DestinationListProps {
  runAction: AsyncAction['runAction'];
  onDelete(destination: Destination): void;
}

const DestinationList = ({runAction, onDelete}: DestinationListProps) => {
  const {destinations, records} = useServices();
  const storedRows = useRecords(state => state.destinations);
  const rows = useMemo(() => sortDestinations(storedRows), [storedRows]);
  const activeId = usePreference('activeDestinationId');
  const [draggedId, setDraggedId] = useState<string | null>(null);

  const handlers = useMemo((): DestinationRowHandlers => {
    const heightById = new Map<string, number>();
    const onMove = ({id}: Destination, targetIndex: number) =>
      runAction(() => destinations.moveDestination(id, targetIndex));
    return {
      onDelete,
      onMove,
      onSelect: ({id}) => runAction(() => destinations.selectDestination(id)),
      onDragStart: ({id}) => setDraggedId(id),
      onHeight: ({id}, height) => heightById.set(id, height),
      onDrop(destination, offsetY) {
        const ids = sortDestinations(records.store.getState().destinations).map(({id}) => id);
        const heights = ids.map(id => heightById.get(id) ?? Infinity);
        return onMove(destination, getDropIndex(heights, ids.indexOf(destination.id), offsetY));
      },
    };
  }, [destinations, onDelete, records, runAction]);

  return (
    <DraggedIdContext value={draggedId}>
      <FlatList
        data={rows}
        windowSize={3}
        CellRendererComponent={ListCell}
        contentContainerStyle={styles.content}
        renderItem={({item, index}) => (
          <DestinationRow
            destination={item}
            index={index}
            isLast={index === rows.length - 1}
            isActive={item.id === activeId}
            handlers={handlers}
          />
        )}
      />
    </DraggedIdContext>
  );
};

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    padding: SPACING.lg,
  },
  draggedCell: {zIndex: 1},
});

export default DestinationList;
