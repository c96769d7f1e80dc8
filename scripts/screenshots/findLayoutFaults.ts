/**
 * Describes each mechanical layout fault of the visible screen. Playwright serializes this function into the page, so it
 * can reference nothing outside its own body.
 */
export function findLayoutFaults(translationNamespaces: string[]): string[] {
  const MIN_TOUCH_TARGET_SIZE = 44;
  const TOLERANCE_PX = 1;
  const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const RAW_VALUE_PATTERN = new RegExp(
    `\\b(undefined|null|NaN|Invalid Date)\\b|\\[object |\\{\\{|(?<![\\w./@-])(${translationNamespaces.join('|')})\\.(?![\\w.]*\\bua\\b)[a-z]`,
  );
  // A word or an amount. Longer tokens are identifiers, such as an IBAN, which may wrap anywhere.
  const UNBREAKABLE_TOKEN_PATTERN = /(?<![\p{L}\d])(\p{L}{2,20}|\d[\d\u00a0]*,\d\d(\u00a0₴)?)(?![\p{L}\d])/gu;

  function listVisibleElements(selector: string): HTMLElement[] {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]'),
    );
  }

  function isClippedHorizontally(element: HTMLElement): boolean {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = (bounds: { left: number; right: number }) =>
      left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX;
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (overflowX === 'hidden' && isOutside(ancestor.getBoundingClientRect())) return true;
    }
    return isOutside({ left: 0, right: innerWidth });
  }

  function isTruncated(element: HTMLElement): boolean {
    const { overflowY, fontSize } = getComputedStyle(element);
    const hasHiddenLine =
      overflowY !== 'visible' && element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
    return hasHiddenLine || element.scrollWidth > element.clientWidth + TOLERANCE_PX;
  }

  function hasSplitToken(node: Node): boolean {
    if (!(node instanceof Text)) return [...node.childNodes].some(hasSplitToken);
    return [...node.data.matchAll(UNBREAKABLE_TOKEN_PATTERN)].some(({ 0: token, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + token.length);
      return new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top)).size > 1;
    });
  }

  function findTextFault(element: HTMLElement): string | undefined {
    if (RAW_VALUE_PATTERN.test(element.textContent)) return 'raw key or value';
    if (isClippedHorizontally(element)) return 'text outside its container';
    if (element.dataset.testid === 'truncated-text') return undefined;
    if (isTruncated(element)) return 'truncated text';
    if (hasSplitToken(element)) return 'line break inside a word or amount';
    return undefined;
  }

  function getAccessibleName(element: HTMLElement): string {
    // Icons are private-use glyphs of the icon font.
    return (element.ariaLabel ?? element.textContent).replace(/\p{Private_Use}/gu, '').trim();
  }

  function findControlFault(element: HTMLElement): string | undefined {
    if (!element.matches('input, textarea') && !CONTROL_ROLES.includes(element.role ?? ''))
      return 'control without a role';
    if (!getAccessibleName(element)) return 'control without an accessible name';
    const { offsetWidth: width, offsetHeight: height } = element;
    if (Math.min(width, height) < MIN_TOUCH_TARGET_SIZE) return `touch target of ${width}x${height} px`;
    return undefined;
  }

  function describeFaults(selector: string, findFault: (element: HTMLElement) => string | undefined): string[] {
    return listVisibleElements(selector).flatMap((element) => {
      const fault = findFault(element);
      return fault ? `${fault}: "${getAccessibleName(element).slice(0, 80)}"` : [];
    });
  }

  return [
    ...describeFaults('[dir=auto]:not(input, textarea)', findTextFault),
    ...describeFaults('[tabindex="0"]:not(:empty), button, input, textarea', findControlFault),
  ];
}
