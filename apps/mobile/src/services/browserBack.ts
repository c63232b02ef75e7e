/** On phones the navigator asks before every way back. */
export const useBrowserBack: (active: boolean, onBack: () => void) => void = () => {};
