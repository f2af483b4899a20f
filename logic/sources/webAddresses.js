export function isWebAddress(url) {
  return /^https?:\/\//i.test(url);
}

export function isSecureAddress(url) {
  return /^https:\/\//i.test(url);
}

/** Publishers' bot checks run in frames with these addresses, which load nothing. */
export function isInlineFrameAddress(url) {
  return url === 'about:blank' || url === 'about:srcdoc';
}

export function getHostName(url) {
  return new URL(url).hostname;
}
