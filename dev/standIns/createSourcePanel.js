import {useEffect, useEffectEvent} from 'react';

import EmptyState from '../../components/EmptyState';

/**
 * Returns a stand-in for the web view that shows the address and loads nothing.
 * `outcome` is 'loaded', 'loading', 'error', 'insecure' or 'crash' (a rendering error).
 */
export function createSourcePanel(outcome = 'loaded') {
  return function SourcePanel({url, shouldLoad, onProgress, onError}) {
    const simulateLoad = useEffectEvent(() => {
      if (outcome === 'error') {
        onError();
      } else if (outcome === 'insecure') {
        shouldLoad('http://publisher.example/article', true);
      } else {
        onProgress(outcome === 'loading' ? 0.4 : 1);
      }
    });
    useEffect(() => simulateLoad(), []);

    if (outcome === 'crash') {
      throw new Error('Simulated rendering error');
    }
    return (
      <EmptyState
        icon="public"
        title="Web view stand-in"
        message={`On a phone this panel loads ${url}`}
      />
    );
  };
}
