const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = (): number => scale;
