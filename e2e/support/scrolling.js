import {getElement} from './openPreview';

const TOLERANCE_PX = 3;

/** Scrolls with the mouse wheel until the element `testId` is at the top of `listTestId`. */
export async function wheelToTop(page, listTestId, testId) {
  const list = await getElement(page, listTestId).boundingBox();
  const element = await getElement(page, testId).boundingBox();
  await page.mouse.move(list.x + list.width / 2, list.y + 100);
  await page.mouse.wheel(0, element.y - list.y);
  await waitUntilAtTop(page, listTestId, testId);
  // The last scroll event follows the movement.
  await page.waitForTimeout(200);
}

/** Resolves to true once the element `testId` is at the top of `listTestId`, and rejects on timeout. */
export async function waitUntilAtTop(page, listTestId, testId) {
  const handle = await page.waitForFunction(
    ({listId, elementId, tolerance}) => {
      const getTop = (id) =>
        document.querySelector(`[data-testid="${id}"]`)?.getBoundingClientRect()
          .top;
      return Math.abs(getTop(elementId) - getTop(listId)) <= tolerance;
    },
    {listId: listTestId, elementId: testId, tolerance: TOLERANCE_PX},
    {timeout: 15_000},
  );
  return handle.jsonValue();
}
