import {useEffect, useState} from 'react';
import {Linking, StyleSheet, View} from 'react-native';

import LabeledButton from '../components/buttons/LabeledButton';
import SymbolButton from '../components/buttons/SymbolButton';
import EmptyState from '../components/EmptyState';
import {useShowMessage} from '../components/messages';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import {usePresentation} from '../components/presentation';
import ProgressLine from '../components/ProgressLine';
import RecordsStatus from '../components/RecordsStatus';
import StyledText from '../components/text/StyledText';
import {useServices} from '../data/store/servicesContext';
import {DEFAULT_LANGUAGE} from '../logic/localization/languages';
import {
  getHostName,
  isInlineFrameAddress,
  isSecureAddress,
  isWebAddress,
} from '../logic/sources/webAddresses';
import {COMPACT_FONT_SCALE} from '../styles/layout';

const ERROR_STATES = {
  offline: {icon: 'cloud-off', messageKey: 'common.offline'},
  failed: {icon: 'error-outline', messageKey: 'browser.failed'},
  insecure: {icon: 'no-encryption', messageKey: 'browser.insecure'},
};

/** The in-app browser. Its `status` is 'connecting', 'open' or a key of ERROR_STATES. */
export default function Browser({route}) {
  const {getText} = usePresentation();
  const {SourceBrowser, isOnline} = useServices();
  const showMessage = useShowMessage();
  const [status, setStatus] = useState('connecting');
  const [currentUrl, setCurrentUrl] = useState(route.params.url);
  const [progress, setProgress] = useState(0);
  const errorState = ERROR_STATES[status];

  useEffect(() => {
    if (status === 'connecting') {
      isOnline().then((isConnected) =>
        setStatus(isConnected ? 'open' : 'offline'),
      );
    }
  }, [status, isOnline]);

  function updateAddress(url) {
    if (isWebAddress(url)) {
      setCurrentUrl(url);
    }
  }

  function shouldLoad(url, isTopFrame) {
    if (isTopFrame && isWebAddress(url) && !isSecureAddress(url)) {
      setCurrentUrl(url);
      setStatus('insecure');
    }
    return isSecureAddress(url) || (!isTopFrame && isInlineFrameAddress(url));
  }

  async function reportLoadError() {
    const errorStatus = (await isOnline()) ? 'failed' : 'offline';
    setStatus((current) => (current === 'open' ? errorStatus : current));
  }

  function retryLoad() {
    setProgress(0);
    setStatus('connecting');
  }

  function openExternally() {
    Linking.openURL(currentUrl).catch(() =>
      showMessage({text: getText('browser.openFailed'), isError: true}),
    );
  }

  const header = (
    <>
      <PageHeader isCloseable>
        <StyledText
          variant="label"
          lang={DEFAULT_LANGUAGE}
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          testID="browser.host"
          style={styles.hostName}>
          {getHostName(currentUrl)}
        </StyledText>
        <SymbolButton
          icon="open-in-browser"
          label={getText('browser.openExternally')}
          testID="browser.openExternally"
          onPress={openExternally}
        />
      </PageHeader>
      <ProgressLine fraction={errorState || progress === 1 ? 0 : progress} />
    </>
  );

  return (
    <Page testID="browser" header={header}>
      {status === 'open' && (
        <SourceBrowser
          url={route.params.url}
          shouldLoad={shouldLoad}
          onProgress={setProgress}
          onNavigate={updateAddress}
          onError={reportLoadError}
        />
      )}
      {!errorState && progress < 1 && (
        <View style={styles.loading}>
          <RecordsStatus status="loading" />
        </View>
      )}
      {errorState && (
        <EmptyState
          isError
          icon={errorState.icon}
          message={getText(errorState.messageKey)}>
          {status !== 'insecure' && (
            <LabeledButton
              kind="primary"
              label={getText('common.tryAgain')}
              onPress={retryLoad}
            />
          )}
          {status !== 'offline' && (
            <LabeledButton
              label={getText('browser.openExternally')}
              onPress={openExternally}
            />
          )}
        </EmptyState>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  hostName: {flex: 1, textAlign: 'center'},
  loading: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    pointerEvents: 'none',
  },
});
