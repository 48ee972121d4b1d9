/** Runs in the page. Lists controls too small for a thumb or without a name, and cut-off text. */
export function layoutFaults() {
  const LEAST_TOUCH_PX = 47.5;
  const NOT_THE_APP = '[aria-hidden="true"], [aria-label="Developer faults"]';
  const shown = (element) => element.checkVisibility() && !element.closest(NOT_THE_APP);
  const all = (selector) => [...document.querySelectorAll(selector)].filter(shown);
  const nameOf = (element) => element.getAttribute('aria-label') || element.innerText;
  const faults = [];

  for (const control of all('button, input, textarea, [role=radio], [role=checkbox], [role=tab]')) {
    const { width, height } = control.getBoundingClientRect();
    if (!nameOf(control)) faults.push(`A control has no name: ${control.outerHTML.slice(0, 80)}`);
    if (Math.min(width, height) < LEAST_TOUCH_PX && control.role !== 'switch') {
      faults.push(`"${nameOf(control)}" is only ${Math.round(width)} x ${Math.round(height)} px.`);
    }
  }
  for (const text of all('div[dir=auto]')) {
    const overflows = text.scrollWidth > text.clientWidth + 1;
    if (overflows && text.clientWidth > 0) faults.push(`"${text.innerText}" is cut off.`);
  }
  return faults;
}
