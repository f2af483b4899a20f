export function isWebAddress(url) {
  return /^https?:\/\//i.test(url);
}

export function isSecureAddress(url) {
  return /^https:\/\//i.test(url);
}

export function getHostName(url) {
  return new URL(url).hostname;
}
