// Checks the title and year of each cited DOI against Crossref. Needs a network.
import {setTimeout as delay} from 'node:timers/promises';

import {compareSources} from './compareSources';
import sources from '../../data/content/sources.json';
import {createCrossrefClient} from '../../services/createCrossrefClient';

// Stays under the request rate of Crossref's public pool.
const REQUEST_INTERVAL_MS = 500;

async function checkSources() {
  const {verifyDoi} = createCrossrefClient();
  const citedSources = sources.filter(({doi}) => doi);
  const verifyAfterDelay = (doi) =>
    delay(REQUEST_INTERVAL_MS).then(() => verifyDoi(doi));
  const failureCount = await compareSources(
    citedSources,
    verifyAfterDelay,
    console.log,
  );
  console.log(
    `${failureCount} of ${citedSources.length} sources need attention`,
  );
  process.exitCode = failureCount > 0 ? 1 : 0;
}

checkSources();
