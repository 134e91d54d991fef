export const A4_PAGE_POINTS = { width: 595, height: 842 } as const;
