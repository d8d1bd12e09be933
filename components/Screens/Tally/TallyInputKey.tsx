import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {getTallyInputName} from '../../../lib/Services/tally/tallyTexts';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import Touchable from '../../Controls/Touchable';
import InputSheet from './InputSheet';

const MAX_TITLE_LENGTH = 14;

interface TallyInputKeyProps {
  isReadOnly: boolean;
}

/** Names the shown input and opens the list of inputs. */
const TallyInputKey = ({isReadOnly}: TallyInputKeyProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const inputName = useStore(useServices().tallyStatus, status => getTallyInputName(status, t));
  const [isChoosing, setIsChoosing] = useState(false);
  const isLongName = inputName !== null && inputName.length > MAX_TITLE_LENGTH;
  const color = inputName ? 'onHeader' : 'brand';
  const title = (
    <AppText variant={isLongName ? 'heading' : 'title'} color={color} style={styles.title}>
      {inputName ?? t('tally.chooseInput')}
    </AppText>
  );
  if (isReadOnly) {
    return inputName && <View style={[styles.key, styles.readOnlyKey]}>{title}</View>;
  }
  return (
    <>
      <Touchable
        aria-label={inputName ? t('tally.inputLabel', {inputName}) : t('tally.chooseInput')}
        style={[styles.key, !inputName && styles.emptyKey]}
        onPress={() => setIsChoosing(true)}>
        {title}
        <Icon icon={faChevronDown} color={color} size={16} />
      </Touchable>
      {isChoosing && <InputSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  key: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.scrim,
  },
  emptyKey: {backgroundColor: colors.onHeader},
  readOnlyKey: {pointerEvents: 'none'},
  title: {flexShrink: 1},
}));

export default TallyInputKey;
