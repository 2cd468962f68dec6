import type { MemoryFile } from '../createMemoryDocuments';

/** A page cannot render a PDF file, so a PDF is downloaded as its HTML source. */
export function downloadFile({ name, mimeType, bytes }: MemoryFile): void {
  const isPdf = mimeType === 'application/pdf';
  const blob = new Blob([new Uint8Array(bytes)], { type: isPdf ? 'text/html' : mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = isPdf ? `${name}.html` : name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function openPrintDialog({ bytes }: MemoryFile): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  // The document may open the print dialog, but may not run scripts.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = new TextDecoder().decode(bytes);
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}
