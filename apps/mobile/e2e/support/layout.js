/** As the browser's own text size setting does. */
export async function setTextScale(page, scale) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** Describes each control that is too small, and each text that is cut off or split mid-word. */
export function layoutFaults(page) {
  return page.evaluate(() => {
    const faults = [];
    const shown = (el) =>
      el.checkVisibility() && !el.closest('[inert], [data-testid=card-preview]');

    const controls = '[role=button], [role=checkbox], [role=switch], [role=link], input, textarea';
    for (const control of [...document.querySelectorAll(controls)].filter(shown)) {
      const name = control.ariaLabel ?? control.textContent;
      const isDay = /, \d{4}/.test(name);
      if (control.offsetHeight < 44 || control.offsetWidth < (isDay ? 32 : 44)) {
        faults.push(`small: ${name}`);
      }
    }

    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { data, parentElement } = texts.currentNode;
      const isExcerpt = getComputedStyle(parentElement).webkitLineClamp !== 'none';
      if (!shown(parentElement) || isExcerpt) continue;
      for (const { 0: word, index } of data.matchAll(/[\w']+/g)) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        if (range.getClientRects().length > 1) faults.push(`split: ${word}`);
        const box = range.getBoundingClientRect();
        for (let frame = parentElement; box.width && frame; frame = frame.parentElement) {
          const { left, right } = frame.getBoundingClientRect();
          const clips = getComputedStyle(frame).overflowX !== 'visible';
          if (clips && (box.left < left - 1 || box.right > right + 1)) faults.push(`cut: ${word}`);
        }
      }
    }
    return [...new Set(faults)];
  });
}
