import {useEffect, useState} from 'react';
import {Linking, StyleSheet, View} from 'react-native';

import IconButton from '../components/buttons/IconButton';
import TextButton from '../components/buttons/TextButton';
import EmptyState from '../components/EmptyState';
import {useShowMessage} from '../components/messages';
import Page from '../components/Page';
import PageHeader from '../components/PageHeader';
import {usePresentation} from '../components/presentation';
import ProgressLine from '../components/ProgressLine';
import RecordsStatus from '../components/RecordsStatus';
import Text from '../components/text/Text';
import {useServices} from '../data/store/servicesContext';
import {DEFAULT_LANGUAGE} from '../logic/localization/languages';
import {
  getHostName,
  isSecureAddress,
  isWebAddress,
} from '../logic/sources/webAddresses';
import {COMPACT_FONT_SCALE} from '../styles/layout';

const PROBLEMS = {
  offline: {icon: 'cloud-off', messageKey: 'common.offline'},
  failed: {icon: 'error-outline', messageKey: 'browser.failed'},
  insecure: {icon: 'no-encryption', messageKey: 'browser.insecure'},
};

/** The in-app browser. Its `status` is 'connecting', 'open' or a key of PROBLEMS. */
export default function Browser({route}) {
  const {translate} = usePresentation();
  const {SourceBrowser, isOnline} = useServices();
  const showMessage = useShowMessage();
  const [status, setStatus] = useState('connecting');
  const [currentUrl, setCurrentUrl] = useState(route.params.url);
  const [progress, setProgress] = useState(0);
  const problem = PROBLEMS[status];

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
    return isSecureAddress(url);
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
      showMessage({text: translate('browser.openFailed'), isError: true}),
    );
  }

  const header = (
    <>
      <PageHeader isCloseable>
        <Text
          variant="label"
          lang={DEFAULT_LANGUAGE}
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          testID="browser.host"
          style={styles.hostName}>
          {getHostName(currentUrl)}
        </Text>
        <IconButton
          icon="open-in-browser"
          label={translate('browser.openExternally')}
          testID="browser.openExternally"
          onPress={openExternally}
        />
      </PageHeader>
      <ProgressLine fraction={problem || progress === 1 ? 0 : progress} />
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
      {!problem && progress < 1 && (
        <View style={styles.loading}>
          <RecordsStatus status="loading" />
        </View>
      )}
      {problem && (
        <EmptyState
          isError
          icon={problem.icon}
          message={translate(problem.messageKey)}>
          {status !== 'insecure' && (
            <TextButton
              kind="primary"
              label={translate('common.tryAgain')}
              onPress={retryLoad}
            />
          )}
          {status !== 'offline' && (
            <TextButton
              label={translate('browser.openExternally')}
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
