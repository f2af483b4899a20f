import {runSteps, SCENE_PARAMETERS, SCENES} from './support/scenes';
import {setUpBrowser} from './support/setUpBrowser';

const openPage = setUpBrowser();
const TRANSITION_DURATION_MS = 450;

async function findSeriousViolations(page) {
  await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  const {violations} = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(
      ({id, nodes}) =>
        `${id}: ${nodes[0].html.slice(0, 240)} ${nodes[0].failureSummary}`,
    );
}

test.each(Object.keys(SCENES))(
  '%s has no error, outside request or serious accessibility violation',
  async (name) => {
    const {parameters, steps, expectedError} = SCENES[name];
    const page = await openPage({
      parameters: {...SCENE_PARAMETERS, ...parameters},
    });
    await runSteps(page, steps);
    await page.waitForTimeout(TRANSITION_DURATION_MS);

    expect({
      errors: page.errors.filter((message) => !expectedError?.test(message)),
      outsideRequests: page.requestedUrls.filter(
        (url) =>
          /^https?:/.test(url) && !url.startsWith(process.env.PREVIEW_ORIGIN),
      ),
      violations: await findSeriousViolations(page),
    }).toEqual({errors: [], outsideRequests: [], violations: []});
  },
);
