import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {RADIUS, SPACING} from '../../../styles/metrics';
import {createThemedStyles} from '../../../styles/theme';
import {MAX_TEXT_SCALE} from '../../../styles/typography';
import {usePreference, useRecords, useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import ErrorNotice from '../../Controls/ErrorNotice';
import Touchable from '../../Controls/Touchable';
import {useAsyncAction} from '../../Controls/useAsyncAction';

interface LightKeysProps {
  selectedLightId?: string;
}

/** Chooses the light for the shown input. Renders nothing when there is no other light. */
const LightKeys = ({selectedLightId}: LightKeysProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {chooseLight} = useServices().lights;
  const lights = useRecords(records => records.lights);
  const inputId = usePreference('tallyInputId');
  const {runAction, errorCode} = useAsyncAction();
  if (lights.every(light => light.id === selectedLightId)) {
    return null;
  }
  return (
    <>
      <ErrorNotice errorCode={errorCode} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('call.lightChoice')}
        style={styles.list}
        contentContainerStyle={styles.keys}>
        {lights.map(({id, name}) => {
          const isSelected = id === selectedLightId;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              style={[styles.key, isSelected && styles.selectedKey]}
              onPress={() => runAction(() => chooseLight(inputId, id))}>
              <AppText
                variant="label"
                color={isSelected ? 'brand' : 'onHeader'}
                maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
                style={styles.name}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  list: {flexGrow: 0, flexShrink: 0},
  keys: {flexGrow: 1, gap: SPACING.xs},
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.scrim,
  },
  selectedKey: {backgroundColor: colors.onHeader},
  name: {maxWidth: 200, textAlign: 'center'},
}));

export default LightKeys;
