/**
 * A page address with `?token=…` stands in for the magic link that opens the app on a phone. The
 * query is then removed from the address bar, so that a reload does not replay a used token.
 * @returns {import('../../src/platform/createPhoneAdapters').Adapters['links']}
 */
export function createLinks() {
  const { pathname, search, searchParams } = new URL(window.location.href);
  const initialUrl = searchParams.has('token') ? `registra://auth/link${search}` : null;
  window.history.replaceState(null, '', pathname);

  return {
    getInitialUrl: async () => initialUrl,
    // A link that arrives while the app runs: `new CustomEvent('applink', { detail: url })`.
    subscribe(listener) {
      const handleLink = (event) => listener(event.detail);
      window.addEventListener('applink', handleLink);
      return () => window.removeEventListener('applink', handleLink);
    },
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    async openSettings() {
      window.alert("On a phone, this opens Registra's page in the system settings.");
    },
  };
}
