import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import ErrorNotice from '../../Controls/ErrorNotice';
import Touchable from '../../Controls/Touchable';
import {useAnnouncement} from '../../Controls/useAnnouncement';
import {useAsyncAction} from '../../Controls/useAsyncAction';

const CONFIRMATION_MS = 3000;

interface ViewerLinkProps {
  url: string;
}

const ViewerLink = ({url}: ViewerLinkProps) => {
  const {t} = useTranslation();
  const {clipboard, links, shareSheet} = useServices();
  const {runAction, errorCode} = useAsyncAction();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('broadcast.copied') : null);

  useEffect(() => {
    if (isCopied) {
      const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isCopied]);

  return (
    <View style={styles.container}>
      <Touchable
        role="link"
        aria-label={t('broadcast.viewerLink', {url})}
        style={styles.link}
        onPress={() => runAction(() => links.openUrl(url))}>
        <AppText variant="caption" color="accent" style={styles.linkText}>
          {url}
        </AppText>
      </Touchable>
      <View style={styles.actions}>
        <Button
          label={t(isCopied ? 'broadcast.copied' : 'broadcast.copy')}
          icon={isCopied ? faCheck : faCopy}
          variant="secondary"
          style={styles.action}
          onPress={() => runAction(() => clipboard.copyText(url).then(() => setIsCopied(true)))}
        />
        <Button
          label={t('broadcast.share')}
          icon={faShareNodes}
          variant="secondary"
          style={styles.action}
          onPress={() => runAction(() => shareSheet.shareText(url))}
        />
      </View>
      <ErrorNotice errorCode={errorCode} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.xs},
  link: {justifyContent: 'center'},
  linkText: {textDecorationLine: 'underline'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  action: {flexGrow: 1},
});

export default ViewerLink;
