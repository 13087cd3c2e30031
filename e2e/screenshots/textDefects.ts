import type { Page } from '@playwright/test';

import { en } from '@/locales/en';

const TECHNICAL_TEXT_PATTERNS = [
  new RegExp(`\\b(${Object.keys(en).join('|')})\\.(?!csv|xlsx|pdf)[a-z]\\w+`),
  /[0-9a-f]{8}-[0-9a-f]{4}-/,
  /\d{4}-\d\d-\d\dT/,
  /\b[a-z]+_[a-z_]+\b/,
  /\{\{|\[object |\b(undefined|null|NaN|Invalid Date)\b/,
];

interface RenderedText {
  text: string;
  isClipped: boolean;
}

/** Runs in the browser. Text is clipped if it crosses the side of a box that neither scrolls nor shows an ellipsis. */
function listRenderedTexts(): RenderedText[] {
  function isClipped(textBounds: DOMRect, element: Element | null): boolean {
    // A decorative SVG, such as the tiled watermark, is cropped by design.
    if (!element || element.closest('[aria-hidden="true"] > svg')) {
      return false;
    }
    const { overflowX, textOverflow, display } = getComputedStyle(element);
    if (textOverflow === 'ellipsis' || ['auto', 'scroll'].includes(overflowX)) {
      return false;
    }
    const { left, right } = element.getBoundingClientRect();
    const isBoundary = display !== 'contents' && (overflowX === 'hidden' || element.matches('[role="button"], body'));
    const isOutside = textBounds.left < left - 1 || textBounds.right > right + 1;
    return (isBoundary && isOutside) || isClipped(textBounds, element.parentElement);
  }

  // Words are measured separately, because the space at a line break may hang outside the box.
  function getWordBounds(node: Node, { 0: word, index }: RegExpExecArray): DOMRect {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return range.getBoundingClientRect();
  }

  const texts: RenderedText[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    const isShown = parentElement?.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (isShown && textContent?.trim()) {
      const wordBounds = [...textContent.matchAll(/\S+/g)].map((match) => getWordBounds(walker.currentNode, match));
      texts.push({ text: textContent, isClipped: wordBounds.some((bounds) => isClipped(bounds, parentElement)) });
    }
  }
  return texts;
}

/** Find text that is clipped, or that shows a translation key, an id, an error code or an unformatted value. */
export async function findTextDefects(page: Page): Promise<string[]> {
  const texts = await page.evaluate(listRenderedTexts);
  return texts.flatMap(({ text, isClipped }) => [
    ...(isClipped ? [`clipped: ${text}`] : []),
    ...(TECHNICAL_TEXT_PATTERNS.some((pattern) => pattern.test(text)) ? [`technical text: ${text}`] : []),
  ]);
}
