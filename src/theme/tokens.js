export const space = {
  hair: 2,
  xxs: 4,
  xs: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 32,
};

export const layout = {
  pageEdge: 22,
  sheetEdge: 18,
  tileGap: 12,
  sectionGap: 28,
  minTarget: 44,
  controlHeight: 48,
  formMaxWidth: 420,
  sheetMaxWidth: 520,
  columnMaxWidth: 700,
  rowMinWidth: 360,
  tabletFromWidth: 600,
  barEdge: 14,
  barHeight: 52,
  headerTop: 10,
  headerClearance: 68,
  bannerClearance: 40,
  dockBottom: 16,
  dockClearance: 96,
  toastBottom: 88,
};

export const radius = {
  thumbnail: 6,
  tile: 8,
  cover: 10,
  card: 12,
  panel: 16,
  feature: 18,
  sheet: 22,
  bar: 26,
  pill: 999,
};

export const iconSize = { small: 16, regular: 20, dock: 22, transport: 30 };

export const opacity = { pressed: 0.6, disabled: 0.45 };
