/** Portrait pages in points, by `paperSize`. */
export const PAPER_SIZES = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};
