import {foldText} from '../../logic/search/foldText';

/** Publishers often register a title without its subtitle, so either may be a prefix of the other. */
function isSameTitle(citedTitle, recordTitle) {
  const cited = foldText(citedTitle);
  const recorded = foldText(recordTitle ?? '');
  return (
    recorded !== '' &&
    (cited.startsWith(recorded) || recorded.startsWith(cited))
  );
}

function findProblems(source, work) {
  return [
    !isSameTitle(source.title, work.title) && `title is "${work.title}"`,
    ![source.year, source.onlineYear].includes(work.year) &&
      `year is ${work.year}`,
    work.isRetracted && 'retracted',
  ].filter(Boolean);
}

/** Checks `sources` one at a time, logging a line for each. Resolves to the number with a problem. */
export async function compareSources(sources, verifyDoi, log) {
  let failureCount = 0;
  for (const [index, source] of sources.entries()) {
    const problems = await verifyDoi(source.doi).then(
      (work) => findProblems(source, work),
      (error) => [`request failed: ${error.message}`],
    );
    failureCount += problems.length > 0 ? 1 : 0;
    log(
      `[${index + 1}/${sources.length}] ${source.id}: ${problems.join('; ') || 'ok'}`,
    );
  }
  return failureCount;
}
