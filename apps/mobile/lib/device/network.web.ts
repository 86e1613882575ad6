export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach((event) => window.addEventListener(event, report));
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
