import { AxeBuilder } from "@axe-core/playwright";

const MINIMUM_TARGET_SIZE = 44;
const FAILING_IMPACTS = ["serious", "critical"];
/** react-native-web removes the role of a modal that another one covers, but not `aria-modal`. */
const COVERED_MODAL_SELECTOR = "[aria-modal]:not([role])";
const CONTROL_SELECTOR =
  "button, select, textarea, input:not([type=radio], [type=checkbox], [type=hidden]), " +
  "[role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]";

/** Returns axe's serious and critical violations, and the controls that are smaller than 44 points. */
export async function findAccessibilityProblems(page) {
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}

async function findAxeViolations(page) {
  // Legacy mode skips the extra browser page that only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(COVERED_MODAL_SELECTOR)
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

async function findSmallTargets(page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.map((control) => ({
        label: control.ariaLabel ?? control.textContent,
        width: control.offsetWidth,
        height: control.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MINIMUM_TARGET_SIZE)
    .map(({ label, width, height }) => `target-size: "${label}" is ${width} × ${height}`);
}
