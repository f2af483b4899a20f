import LabeledButton from '../components/buttons/LabeledButton';
import EmptyState from '../components/EmptyState';
import {usePresentation} from '../components/presentation';
import {useStore} from '../data/store/storeHooks';

/** Replaces the app while `status` is 'readFailed' or 'newerVersion', so that nothing is overwritten. */
export default function StorageError({status}) {
  const {getText} = usePresentation();
  const store = useStore();
  const isNewerVersion = status === 'newerVersion';
  return (
    <EmptyState
      isError
      icon={isNewerVersion ? 'system-update' : 'error-outline'}
      title={getText(`storage.${status}Title`)}
      message={getText(`storage.${status}`)}>
      {!isNewerVersion && (
        <LabeledButton
          kind="primary"
          label={getText('common.tryAgain')}
          onPress={store.open}
        />
      )}
    </EmptyState>
  );
}
