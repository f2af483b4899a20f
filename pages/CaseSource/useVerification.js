import {useState} from 'react';

import {useDispatch} from '../../components/messages';
import {useExclusiveTask} from '../../components/useExclusiveTask';
import {sourceChecked} from '../../data/store/actions';
import {useServices} from '../../data/store/servicesContext';
import {useLazyRecords} from '../../data/store/storeHooks';
import {checkSource, isFreshSuccess} from '../../logic/sources/sourceChecks';

/** `status` is 'unchecked', 'checking', 'found', 'failed' or 'offline'. */
export function useVerification(doi) {
  const services = useServices();
  const dispatch = useDispatch();
  const storedChecks = useLazyRecords('sourceCheck').values;
  const storedCheck = storedChecks.find(
    (check) => check.doi === doi?.toLowerCase(),
  );
  const [result, setResult] = useState(null);

  const [isChecking, verifySource] = useExclusiveTask(async () => {
    const check = await checkSource(doi, storedCheck, services);
    if (check === null) {
      setResult({status: 'offline'});
      return;
    }
    setResult({status: check.ok ? 'found' : 'failed', check});
    await dispatch(sourceChecked(check));
  });

  const initialResult = isFreshSuccess(storedCheck, services.getCurrentTime())
    ? {status: 'found', check: storedCheck}
    : {status: 'unchecked'};
  return {
    ...(isChecking ? {status: 'checking'} : (result ?? initialResult)),
    isRequested: isChecking || result !== null,
    verifySource,
  };
}
