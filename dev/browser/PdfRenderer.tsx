// Importing the worker module makes pdf.js parse on the main thread, without a separate worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import type { PdfRendererProps } from '@/services/device/types';
import { getDocument, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, type ReactElement, type UIEvent } from 'react';

async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: 1.5 });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const data = await (await fetch(uri)).arrayBuffer();
  // The default verbosity warns about parsing on the main thread.
  const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(renderPage)));
}

export function PdfRenderer({ uri, onPageChange, onError }: PdfRendererProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);
  const showPages = useEffectEvent((pages: HTMLCanvasElement[]) => {
    container.current?.replaceChildren(...pages);
    onPageChange(1, pages.length);
  });

  useEffect(() => {
    renderPages(uri).then(
      (pages) => showPages(pages),
      () => reportError(),
    );
  }, [uri]);

  function reportVisiblePage({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, clientHeight, scrollHeight, childElementCount } = currentTarget;
    onPageChange(Math.ceil(((scrollTop + clientHeight / 2) / scrollHeight) * childElementCount), childElementCount);
  }

  return <div ref={container} tabIndex={0} onScroll={reportVisiblePage} style={{ flex: 1, overflowY: 'auto' }} />;
}
