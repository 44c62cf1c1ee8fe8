import { expect } from '@playwright/test';

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
const EXCERPT_LENGTH = 120;

/** Describes each match by its markup, omitting those that another element covers. */
function describeUncoveredElements(locator) {
  return locator.filter({ visible: true }).evaluateAll(
    (elements, length) =>
      elements
        .filter(element => {
          const { x, y, width, height } = element.getBoundingClientRect();
          const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
          return topElement === null || element.contains(topElement);
        })
        .map(element => element.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, length)),
    EXCERPT_LENGTH,
  );
}

/** react-native-web gives every enabled pressable `tabindex="0"`. */
function findControlsWithoutRole(page) {
  return page.locator('div[tabindex="0"]:not([role], :has([role], input))');
}

function findControlsWithoutName(page) {
  return CONTROL_ROLES.map(role => page.getByRole(role, { name: /^$/ })).reduce((union, locator) =>
    union.or(locator),
  );
}

function findFieldsWithoutLabel(page) {
  return page.locator(':is(input, textarea):not([aria-label], [aria-labelledby])');
}

/** The preview's page hides its overflow, so this reports the text that lies beyond its sides. */
function findHorizontalOverflow(page) {
  return page.locator('[dir="auto"]:visible').evaluateAll(elements => {
    function isInHorizontalScroller(element) {
      return (
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScroller(element.parentElement))
      );
    }
    return elements
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
      })
      .map(element => element.textContent);
  });
}

export async function listScreenFaults(page) {
  const faultsByRule = {
    'control without a role': await describeUncoveredElements(findControlsWithoutRole(page)),
    'control without a name': await describeUncoveredElements(findControlsWithoutName(page)),
    'field without a label': await describeUncoveredElements(findFieldsWithoutLabel(page)),
    'horizontal overflow': await findHorizontalOverflow(page),
  };
  return Object.entries(faultsByRule).flatMap(([rule, descriptions]) =>
    descriptions.map(description => `${rule}: ${description}`),
  );
}

/** Fails the test, without stopping it, for each accessibility fault on the current screen. */
export async function auditScreen(page, captureName) {
  expect.soft(await listScreenFaults(page), `Audit of ${captureName}`).toEqual([]);
}
