import TextButton from '../components/buttons/TextButton';
import EmptyState from '../components/EmptyState';
import {usePresentation} from '../components/presentation';
import {useStore} from '../data/store/storeHooks';

/** Replaces the app while `status` is 'readFailed' or 'newerVersion', so that nothing is overwritten. */
export default function StorageProblem({status}) {
  const {translate} = usePresentation();
  const store = useStore();
  const isNewerVersion = status === 'newerVersion';
  return (
    <EmptyState
      isError
      icon={isNewerVersion ? 'system-update' : 'error-outline'}
      title={translate(`storage.${status}Title`)}
      message={translate(`storage.${status}`)}>
      {!isNewerVersion && (
        <TextButton
          kind="primary"
          label={translate('common.tryAgain')}
          onPress={store.open}
        />
      )}
    </EmptyState>
  );
}
