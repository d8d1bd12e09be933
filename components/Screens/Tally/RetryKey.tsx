import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../../../styles/colors';
import {RADIUS} from '../../../styles/metrics';
import {useColors} from '../../../styles/theme';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';
import Touchable from '../../Controls/Touchable';

export const RETRY_KEY_WIDTH = 60;

interface RetryKeyProps {
  color: ColorName;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const RetryKey = ({color, style, onPress}: RetryKeyProps) => {
  const {t} = useTranslation();
  const borderColor = useColors()[color];
  return (
    <Touchable style={[styles.key, {borderColor}, style]} onPress={onPress}>
      <Icon icon={faRotateRight} color={color} />
      <AppText variant="tab" color={color}>
        {t('call.retry')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    width: RETRY_KEY_WIDTH,
    height: 56,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

export default RetryKey;
