import {ActivityIndicator, StyleSheet} from 'react-native';

import TextButton from './buttons/TextButton';
import {EmptyStateContent} from './EmptyState';
import {usePresentation} from './presentation';

/** The loading or failed state of stored records. Renders nothing once they are ready. */
export default function RecordsStatus({status, onRetry}) {
  const {colors, translate} = usePresentation();
  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={translate('common.loading')}
        color={colors.primary}
        style={styles.indicator}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyStateContent
        isError
        icon="error-outline"
        title={translate('storage.readFailedTitle')}
        message={translate('storage.readFailed')}>
        <TextButton label={translate('common.tryAgain')} onPress={onRetry} />
      </EmptyStateContent>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  indicator: {padding: 48},
});
