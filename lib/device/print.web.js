const FRAME_ID = 'print-frame';

// expo-print would print the whole page, so the document goes into a frame of its own.
export async function printHtml(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: 'Printable document',
    srcdoc: html,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.onload = () => frame.contentWindow.print();
  document.body.append(frame);
}
