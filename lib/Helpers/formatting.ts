/** `h:mm:ss`. */
export function formatDuration(totalSeconds: number): string {
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  const paddedParts = minutesAndSeconds.map(part => String(part).padStart(2, '0'));
  return [Math.floor(totalSeconds / 3600), ...paddedParts].join(':');
}

export function formatMegabits(bitsPerSecond: number, languageTag: string): string {
  return (bitsPerSecond / 1e6).toLocaleString(languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}

export function formatDateTime(date: Date, languageTag: string): string {
  return date.toLocaleString(languageTag, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}
