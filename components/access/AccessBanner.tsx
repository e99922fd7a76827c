// SCAFFOLD
/** Days left or the read-only state; nothing in full mode. Has no outer margin. */
export function AccessBanner(): null {
  return null;
}
