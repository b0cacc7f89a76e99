const SHEET_STYLE = `
  position: fixed; inset: 0; z-index: 10000; display: flex;
  flex-direction: column; background: white;`;
const BUTTON_STYLE = `
  height: 52px; border: 0; background: #eee; font: 600 16px system-ui;`;

function hasReachedUrl(frame, url) {
  // `contentDocument` is null while the frame shows another origin.
  return Boolean(url && frame.contentDocument?.URL.startsWith(url));
}

/** Shows `url` in a full-screen iframe until it reaches `returnUrl`. */
export function openBrowserSheet(url, returnUrl) {
  const sheet = document.createElement('div');
  sheet.style.cssText = SHEET_STYLE;

  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close browser';
  closeButton.style.cssText = BUTTON_STYLE;

  const frame = document.createElement('iframe');
  frame.title = 'Browser sheet';
  frame.src = url;
  frame.style.cssText = 'flex: 1; border: 0;';

  sheet.append(closeButton, frame);
  document.body.append(sheet);

  return new Promise(resolve => {
    function closeSheet() {
      sheet.remove();
      resolve();
    }
    closeButton.addEventListener('click', closeSheet);
    frame.addEventListener('load', () => {
      if (hasReachedUrl(frame, returnUrl)) {
        closeSheet();
      }
    });
  });
}
