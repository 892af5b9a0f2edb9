/** Formats (1, 'pass', 'passes') as "1 pass". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
