import {ActivityIndicator, StyleSheet} from 'react-native';

import LabeledButton from './buttons/LabeledButton';
import {EmptyStateContent} from './EmptyState';
import {usePresentation} from './presentation';

/** The loading or failed state of stored records. Renders nothing once they are ready. */
export default function RecordsStatus({status, onRetry}) {
  const {colors, getText} = usePresentation();
  if (status === 'loading') {
    return (
      <ActivityIndicator
        accessibilityLabel={getText('common.loading')}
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
        title={getText('storage.readFailedTitle')}
        message={getText('storage.readFailed')}>
        <LabeledButton label={getText('common.tryAgain')} onPress={onRetry} />
      </EmptyStateContent>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  indicator: {padding: 48},
});
