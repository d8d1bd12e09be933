import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isEncoderRunning} from '../../../lib/Helpers/switcherSnapshot';
import type {Destination} from '../../../types/records';
import {
  useActiveDestination,
  useActiveEncoder,
  useIsHeldByEncoder,
} from '../../App/servicesContext';
import Chip from '../../Controls/Chip';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';
import KeyNotice from '../Destinations/KeyNotice';
import {useDestinationSummary} from '../Destinations/useDestinationText';

interface ActiveDestinationRowProps {
  destination: Destination;
  onPress(): void;
}

const ActiveDestinationRow = ({destination, onPress}: ActiveDestinationRowProps) => {
  const {t} = useTranslation();
  const isHeld = useIsHeldByEncoder(destination.id);
  return (
    <Row
      icon={faKey}
      title={destination.label}
      subtitle={useDestinationSummary(destination)}
      onPress={onPress}>
      {isHeld && <Chip tone="success" icon={faCheck} label={t('home.keyOnDevice')} />}
    </Row>
  );
};

const DestinationSection = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const destination = useActiveDestination();
  const isRunning = useActiveEncoder(({snapshot}) => isEncoderRunning(snapshot));
  const openList = () => navigate('Destinations');
  return (
    <>
      <Section title={t('home.destination')}>
        {destination ? (
          <ActiveDestinationRow destination={destination} onPress={openList} />
        ) : (
          <Row
            icon={faKey}
            title={t('home.chooseDestination')}
            subtitle={t('home.chooseDestinationHint')}
            onPress={openList}
          />
        )}
        {destination && !isRunning && (
          <Row
            icon={faPaperPlane}
            title={t('screens.SendToDevice')}
            onPress={() => navigate('SendToDevice', {destinationId: destination.id})}
          />
        )}
      </Section>
      {destination && !isRunning && <KeyNotice destination={destination} />}
    </>
  );
};

export default DestinationSection;
